export * from "./async-emitter";
export * from "./backoff";
export * from "./clock";
export * from "./collections";
export * from "./logger";
export * from "./observable";
export * from "./task-queue";
export * from "./truncate-text";
