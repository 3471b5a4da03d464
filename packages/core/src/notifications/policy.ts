import { readObject, type PushRules } from "../matrix";
import type { Message } from "../messages";
import { evaluatePushRules, type RuleSubject } from "./push-rules";

const MINUTE_MS = 60 * 1000;
const MAX_MESSAGE_AGE_MS = 3 * 24 * 60 * MINUTE_MS;
/** A bridge creates a chat's room only after its first message. */
const MAX_ROOM_CREATION_DELAY_MS = 10 * MINUTE_MS;

export interface NotificationCandidate extends Omit<RuleSubject, "event"> {
  message: Pick<
    Message,
    "roomId" | "sender" | "direction" | "kind" | "content" | "ts"
  >;
  roomCreatedTs: number;
  isThreadMuted: boolean;
  isThreadOpen: boolean;
}

/** Bridges deliver history as new events that carry their original time. */
function isHistory(
  { message, roomCreatedTs }: NotificationCandidate,
  nowTs: number
): boolean {
  return (
    message.ts < nowTs - MAX_MESSAGE_AGE_MS ||
    message.ts < roomCreatedTs - MAX_ROOM_CREATION_DELAY_MS
  );
}

/** Stickers, polls and call notices count as plain messages, because no default rule notifies for them. */
function createRuleEvent({
  roomId,
  sender,
  kind,
  content
}: NotificationCandidate["message"]): RuleSubject["event"] {
  const isCall =
    readObject(content, "com.beeper.action_message")?.type === "call";
  return {
    type: kind === "undecrypted" ? "m.room.encrypted" : "m.room.message",
    room_id: roomId,
    sender,
    content: isCall ? { ...content, msgtype: "m.text" } : content
  };
}

/** Whether an unread message that sync has just delivered raises a notification or a banner. */
export function shouldNotify(
  candidate: NotificationCandidate,
  rules: PushRules,
  nowTs: number
): boolean {
  const { message, isThreadOpen, isThreadMuted } = candidate;
  if (message.direction !== "inbound" || isThreadOpen) return false;
  if (isHistory(candidate, nowTs)) return false;

  const outcome = evaluatePushRules(rules, {
    ...candidate,
    event: createRuleEvent(message)
  });
  if (!outcome?.notifies) return false;
  // A room that was merged into a muted thread behaves as if it had a silent `room` rule.
  return !isThreadMuted || ["override", "content"].includes(outcome.kind);
}
