import { getCommandPrefix, readBridgeRecord } from "../bridges";
import {
  createTextContent,
  isBridgeCommand,
  SendRefusedError,
  type EventQueue
} from "../outbox";
import type { Reader, Transaction } from "../storage";
import { joinDrafts, readThreadRooms, replaceDraft } from "../threads";
import type { QuickReply, QuickReplyResult } from "./types";

async function readCommandPrefix(reader: Reader, botUserId: string | null) {
  if (botUserId === null) return null;
  return getCommandPrefix(botUserId, await readBridgeRecord(reader, botUserId));
}

/**
 * Queues a reply that was written outside the app. Text that needs the
 * composer's error message or command warning is added to the draft instead.
 */
export async function queueQuickReply(
  transaction: Transaction,
  outbox: EventQueue,
  { roomId, text }: QuickReply
): Promise<QuickReplyResult> {
  const rooms = await readThreadRooms(transaction, [roomId]);
  const room = rooms.find(candidate => candidate.roomId === roomId);
  if (!room) return { status: "failed" };

  async function appendToDraft(status: "blocked" | "drafted") {
    const draft = joinDrafts(rooms);
    await replaceDraft(transaction, roomId, draft ? `${draft}\n${text}` : text);
    return { status };
  }

  const commandPrefix = await readCommandPrefix(transaction, room.botUserId);
  if (isBridgeCommand(text, commandPrefix)) return appendToDraft("drafted");

  try {
    const txnId = await outbox.queueEventInTransaction(transaction, {
      roomId,
      type: "m.room.message",
      content: await createTextContent(transaction, roomId, text)
    });
    return { status: "queued", txnId };
  } catch (error) {
    if (!(error instanceof SendRefusedError)) throw error;
    return appendToDraft(
      room.bridgeState === "connected" ? "drafted" : "blocked"
    );
  }
}
