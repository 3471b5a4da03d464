export * from "./errors";
export * from "./platform";
export { createSessionManager } from "./session-manager";
export * from "./types";
