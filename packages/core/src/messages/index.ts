export * from "./message-content";
export * from "./message-queries";
export * from "./save-events";
export * from "./timeline-service";
export * from "./types";
