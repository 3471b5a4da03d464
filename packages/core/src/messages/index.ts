export * from "./message-content";
export * from "./message-queries";
export type { MessageWarning } from "./message-warning";
export * from "./save-events";
export * from "./timeline-service";
export * from "./types";
