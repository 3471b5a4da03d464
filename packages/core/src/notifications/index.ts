export { queueNotificationEvents } from "./notification-events";
export { createNotificationService } from "./notification-service";
export { queueQuickReply } from "./quick-reply";
export * from "./types";
