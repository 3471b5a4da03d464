export type SendRefusalReason =
  | "emptyMessage"
  | "messageTooLong"
  | "bridgeNotConnected"
  | "roomUnavailable"
  | "textTooLong"
  | "fileTypeUnsupported"
  | "fileTooLargeForNetwork"
  | "fileTooLargeForServer"
  | "locationNotErased"
  | "captionUnsupported"
  | "captionTooLong"
  | "locationUnsupported"
  | "pollUnsupported"
  | "replyUnsupported"
  | "reactionUnsupported"
  | "reactionNotAllowed"
  | "editUnsupported"
  | "editTooOld"
  | "editLimitReached"
  | "deletionUnsupported"
  | "deletionTooOld"
  | "targetNotSent"
  | "targetUnavailable"
  /** The user's own ghost sent it, and only that ghost may change it. */
  | "sentFromNetworkApp";

export interface SendRefusal {
  reason: SendRefusalReason;
  /** The exceeded limit: characters, bytes, milliseconds or a count, as `reason` implies. */
  limit?: number;
}
