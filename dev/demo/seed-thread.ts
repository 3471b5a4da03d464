import { ana } from "./data/people";
import type {
  DemoNetwork,
  DemoThread,
  MessageExtras,
  Person
} from "./data/types";
import { buildTextContent, sendActivity } from "./message-activity";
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

function sendMessage(
  room: DemoRoom,
  message: TimedMessage,
  eventIdsByText: Map<string, string>
): Promise<string> {
  const { sender, text, attachment, sendCard, timestamp } = message;
  if (sendCard)
    return sendCard({
      ...room,
      member: room.getMember(sender),
      text,
      timestamp
    });
  if (attachment)
    return room.sendAttachment(sender, attachment, text, { timestamp });
  const content = buildTextContent(room, message, eventIdsByText);
  return room.sendEvent(
    sender,
    { type: "m.room.message", content },
    { timestamp }
  );
}

async function sendMessages(
  room: DemoRoom,
  messages: TimedMessage[]
): Promise<void> {
  const lastInboundMessage = messages
    .filter(({ sender }) => sender !== ana)
    .at(-1);
  let lastReadEventId: string | undefined;
  const eventIdsByText = new Map<string, string>();
  for (const message of messages) {
    const { sender, text, isRead } = message;
    const eventId = await sendMessage(room, message, eventIdsByText);
    eventIdsByText.set(text, eventId);
    await sendActivity(room, eventId, message);
    if (message === lastInboundMessage)
      await room.getMember(sender).sendReceipt(eventId);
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
    const leavingMembers = "members" in thread ? thread.leavingMembers : [];
    for (const person of leavingMembers ?? [])
      await room.getMember(person).leave();
    rooms.push(room);
  }
  return rooms;
}
