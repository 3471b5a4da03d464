export * from "./errors";
export * from "./platform";
export * from "./server-address";
export { createSessionManager } from "./session-manager";
export * from "./types";
