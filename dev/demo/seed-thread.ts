import { ana } from "./data/people";
import type {
  DemoNetwork,
  DemoThread,
  MessageExtras,
  Person
} from "./data/types";
import { MINUTE_MS, resolveTimestamp } from "./relative-time";
import type { DemoRoom, RoomFactory } from "./room-factory";

interface TimedMessage extends MessageExtras {
  network: DemoNetwork;
  sender: Person;
  text: string;
  timestamp: number;
  isRead: boolean;
}

function listMessages(
  { conversations, unreadCount = 0 }: DemoThread,
  now: number
): TimedMessage[] {
  const messages = conversations.flatMap(({ network, start, messages }) =>
    messages.map(([sender, text, extras], index) => ({
      ...extras,
      network,
      sender,
      text,
      timestamp: resolveTimestamp(start, now) + index * MINUTE_MS
    }))
  );
  return messages.map((message, index) => ({
    ...message,
    isRead: index < messages.length - unreadCount
  }));
}

async function sendMessages(
  room: DemoRoom,
  messages: TimedMessage[]
): Promise<void> {
  let lastReadEventId: string | undefined;
  for (const { sender, text, attachment, timestamp, isRead } of messages) {
    const eventId = attachment
      ? await room.sendAttachment(sender, attachment, text, { timestamp })
      : await room.sendText(sender, text, { timestamp });
    if (isRead) lastReadEventId = eventId;
  }
  if (lastReadEventId) await room.getMember(ana).sendReceipt(lastReadEventId);
}

/** Creates one room for each of the thread's networks, and fills it. */
export async function seedThread(
  roomFactory: RoomFactory,
  thread: DemoThread,
  now: number
): Promise<DemoRoom[]> {
  const messages = listMessages(thread, now);
  const rooms: DemoRoom[] = [];
  for (const network of new Set(messages.map(message => message.network))) {
    const room = await roomFactory.createRoom(thread, network);
    await sendMessages(
      room,
      messages.filter(message => message.network === network)
    );
    if (thread.tag) await room.getMember(ana).addTag(thread.tag);
    if (thread.isMuted) await room.getMember(ana).muteRoom();
    rooms.push(room);
  }
  return rooms;
}
