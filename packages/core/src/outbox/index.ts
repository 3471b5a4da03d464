export { deleteEchoedEntries } from "./outbox-entries";
export { createOutboxService } from "./outbox-service";
export type { EventSender } from "./room-queue";
export * from "./types";
