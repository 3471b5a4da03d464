export * from "./clock";
export * from "./logger";
export * from "./observable";
export * from "./task-queue";
