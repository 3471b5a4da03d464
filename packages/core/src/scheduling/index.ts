export * from "./errors";
export { IS_SCHEDULED_SQL } from "./message-rows";
export { createReminderService } from "./reminder-service";
export { createScheduledMessageService } from "./scheduled-message-service";
export { hasMinimumLeadTime } from "./time-rules";
export * from "./types";
