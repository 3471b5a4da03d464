export { createEmptySnapshot } from "./build-snapshot";
export { createCompanionService } from "./companion-service";
export * from "./schemas";
export * from "./types";
