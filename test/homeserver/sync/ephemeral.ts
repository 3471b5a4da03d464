import type { Room } from "../store/room";
import type { BasicEvent, JsonObject } from "../types";
import type { SyncContext } from "./context";
import { allowsType } from "./filter";

function buildReceiptEvents(
  { requester, since }: SyncContext,
  room: Room
): BasicEvent[] {
  const receipts = room
    .getReceipts()
    .filter(({ position }) => position > since)
    .filter(
      ({ type, userId }) =>
        type !== "m.read.private" || userId === requester.user.userId
    );
  if (receipts.length === 0) return [];

  const content: Record<string, Record<string, JsonObject>> = {};
  for (const { eventId, type, userId, timestamp, threadId } of receipts) {
    const receiptsByType = (content[eventId] ??= {});
    const receiptsByUser = (receiptsByType[type] ??= {});
    receiptsByUser[userId] = { ts: timestamp, thread_id: threadId };
  }
  return [{ type: "m.receipt", content }];
}

function buildTypingEvents(
  { since }: SyncContext,
  { typing }: Room
): BasicEvent[] {
  if (typing.position <= since) return [];
  return [{ type: "m.typing", content: { user_ids: [...typing.userIds] } }];
}

export function buildEphemeralEvents(
  context: SyncContext,
  room: Room
): BasicEvent[] {
  return [
    ...buildTypingEvents(context, room),
    ...buildReceiptEvents(context, room)
  ].filter(({ type }) => allowsType(context.filter.room.ephemeral, type));
}
