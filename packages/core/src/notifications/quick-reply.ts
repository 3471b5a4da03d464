import {
  createTextContent,
  isBridgeCommand,
  readCommandPrefix,
  SendRefusedError,
  type EventQueue
} from "../outbox";
import type { Transaction } from "../storage";
import { joinDrafts, readThreadRooms, replaceDraft } from "../threads";
import type { QuickReply, QuickReplyResult } from "./types";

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
    transaction.markChanged(
      "draftedReply",
      rooms.map(threadRoom => threadRoom.roomId)
    );
    return { status };
  }

  const commandPrefix = await readCommandPrefix(transaction, roomId);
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
