import { findLimitRefusal } from "./content-limits";
import { isSameReaction } from "./reactions";
import type { RoomFeatures } from "./room-features";
import type { SendRefusal } from "./send-refusal";
import type { Message, MessageKind } from "./types";

/** The actions that send an event to the room of their target. */
export type RelationAction = "reply" | "react" | "edit" | "delete";

type ActionTarget = Pick<
  Message,
  "kind" | "direction" | "sender" | "eventId" | "ts" | "editCount"
>;

export interface ActionContext {
  features: RoomFeatures;
  userId: string;
  nowTs: number;
}

const TEXT_KINDS: readonly MessageKind[] = ["text", "notice", "emote"];

const FORWARDABLE_KINDS: readonly MessageKind[] = [
  ...TEXT_KINDS,
  "image",
  "video",
  "audio",
  "voice",
  "file",
  "sticker",
  "location"
];

export function isTextMessage({ kind }: Pick<Message, "kind">): boolean {
  return TEXT_KINDS.includes(kind);
}

export function isForwardable({ kind }: Pick<Message, "kind">): boolean {
  return FORWARDABLE_KINDS.includes(kind);
}

/** Whether any network would offer `action` on `message`. */
export function isActionApplicable(
  action: RelationAction,
  message: Pick<Message, "kind" | "direction">
): boolean {
  if (message.kind === "deleted") return false;
  const isOwn = message.direction === "outbound";
  if (action === "delete") return isOwn;
  if (action === "edit") return isOwn && isTextMessage(message);
  return message.kind !== "undecrypted";
}

export function isReactionAllowed(
  { allowedReactions }: RoomFeatures,
  key: string
): boolean {
  return allowedReactions?.some(other => isSameReaction(other, key)) ?? true;
}

function findFeatureRefusal(
  action: RelationAction,
  message: ActionTarget,
  { features, nowTs }: ActionContext
): SendRefusal | null {
  const ageMs = nowTs - message.ts;
  switch (action) {
    case "reply":
      return features.canReply ? null : { reason: "replyUnsupported" };
    case "react":
      return features.canReact ? null : { reason: "reactionUnsupported" };
    case "delete":
      return features.canDelete
        ? findLimitRefusal("deletionTooOld", ageMs, features.deleteMaxAgeMs)
        : { reason: "deletionUnsupported" };
    case "edit":
      if (!features.canEdit) return { reason: "editUnsupported" };
      return (
        findLimitRefusal("editTooOld", ageMs, features.editMaxAgeMs) ??
        findLimitRefusal(
          "editLimitReached",
          message.editCount + 1,
          features.maxEditCount
        )
      );
  }
}

/** Why `action` is unavailable on `message`, or null. A bridge would drop such an action silently. */
export function findActionRefusal(
  action: RelationAction,
  message: ActionTarget,
  context: ActionContext
): SendRefusal | null {
  if (!isActionApplicable(action, message))
    return { reason: "targetUnavailable" };
  if (message.eventId === null) return { reason: "targetNotSent" };
  const needsSameSender = action === "edit" || action === "delete";
  if (needsSameSender && message.sender !== context.userId)
    return { reason: "sentFromNetworkApp" };
  return findFeatureRefusal(action, message, context);
}
