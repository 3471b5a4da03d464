export { createPushService } from "./push-service";
export * from "./types";
