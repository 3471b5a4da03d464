export { createAttachmentService } from "./attachment-service";
export { eraseLocationMetadata } from "./location/erase-location";
export { getOutgoingKind } from "./outgoing-content";
export { createAttachmentPreparer } from "./prepare-attachment";
export { isAttachmentMessage } from "./shared-media";
export * from "./types";
