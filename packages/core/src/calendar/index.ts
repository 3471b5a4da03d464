export { isCalendarAttachment } from "./calendar-files";
export { createCalendarService } from "./calendar-service";
export * from "./event-times";
export * from "./types";
export * from "./whatsapp-event";
