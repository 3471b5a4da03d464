export { createAttachmentService } from "./attachment-service";
export { eraseLocationMetadata } from "./location/erase-location";
export { getOutgoingKind, type OutgoingKind } from "./outgoing-content";
export { createAttachmentPreparer } from "./prepare-attachment";
export { isAttachmentMessage } from "./shared-media";
export * from "./types";
