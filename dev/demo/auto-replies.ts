import { setTimeout as sleep } from "node:timers/promises";
import type { Deployment } from "../../test/bridges";
import type { DemoMessage, DemoThread } from "./data/types";
import type { DemoRoom } from "./room-factory";

const READ_DELAY_MS = 700;
const TYPING_DURATION_MS = 1500;
const MESSAGE_TYPES = ["m.room.message", "m.room.encrypted"];

async function sendReply(
  room: DemoRoom,
  userEventId: string,
  [sender, text]: DemoMessage
): Promise<void> {
  const member = room.getMember(sender);
  await sleep(READ_DELAY_MS);
  await member.sendReceipt(userEventId);
  await member.setTyping(true);
  await sleep(TYPING_DURATION_MS);
  await member.setTyping(false);
  await room.sendText(sender, text);
}

/** Answers each of the user's messages in its room, until the deployment closes. */
export function startAutoReplies(
  { user, homeserver }: Deployment,
  rooms: DemoRoom[]
): Promise<void> {
  const replyCounts = new Map<DemoThread, number>();

  function takeNextReply(thread: DemoThread): DemoMessage | undefined {
    const replyCount = replyCounts.get(thread) ?? 0;
    replyCounts.set(thread, replyCount + 1);
    return thread.replies?.[replyCount % thread.replies.length];
  }

  return user.observeEvents(event => {
    if (event.sender !== user.userId || !MESSAGE_TYPES.includes(event.type))
      return;
    const room = rooms.find(({ roomId }) => roomId === event.room_id);
    const reply = room && takeNextReply(room.thread);
    if (!room || !reply) return;
    sendReply(room, event.event_id, reply).catch((error: unknown) => {
      if (!homeserver.closeSignal.aborted)
        console.error(`The reply in room ${room.roomId} failed`, error);
    });
  });
}
