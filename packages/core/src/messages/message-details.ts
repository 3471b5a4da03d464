import type { JsonObject } from "../matrix";
import { parseAttachment, type Attachment } from "../media";
import type { MessageKind, RedactionCause } from "./types";

interface DeletionDetails {
  type: "deletion";
  cause: RedactionCause;
}

/** What a kind of message needs beyond its text. */
export type MessageDetails = Attachment | DeletionDetails;

export interface DetailsSource {
  kind: MessageKind;
  /** The event's content after edits. */
  content: JsonObject;
  /** The local input of an outbox entry's preparation step. */
  preparation: JsonObject | null;
  redaction: RedactionCause | null;
}

type DetailsParser = (source: DetailsSource) => MessageDetails | null;

const parseAttachmentDetails: DetailsParser = ({ content, preparation }) =>
  parseAttachment(content, preparation);

const DETAIL_PARSERS: Partial<Record<MessageKind, DetailsParser>> = {
  image: parseAttachmentDetails,
  video: parseAttachmentDetails,
  audio: parseAttachmentDetails,
  voice: parseAttachmentDetails,
  file: parseAttachmentDetails,
  sticker: parseAttachmentDetails,
  deleted: ({ redaction }) => ({
    type: "deletion",
    cause: redaction ?? "deleted"
  })
};

/** Null for a kind without details, and for content that is malformed. */
export function parseMessageDetails(
  source: DetailsSource
): MessageDetails | null {
  return DETAIL_PARSERS[source.kind]?.(source) ?? null;
}
