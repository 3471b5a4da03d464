export * from "./bridge-command";
export type { EventSender } from "./deliver-event";
export * from "./message-actions";
export { deleteEchoedEntries, IS_PENDING_ENTRY_SQL } from "./outbox-entries";
export { createOutboxService } from "./outbox-service";
export { createTextContent } from "./text-content";
export * from "./types";
