export { queueNotificationEvents } from "./notification-events";
export { createNotificationService } from "./notification-service";
export * from "./types";
