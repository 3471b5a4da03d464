import type { Deployment, DirectChat } from "../bridges";
import { MIRA, type TestDevice } from "../support";

const JONAS = { name: "Jonas", phoneNumber: "+4915550000002" };

/** Mira's first two chats merge by phone number. Telegram hides the number. */
const CHAT_DEFINITIONS = [
  ["signal", MIRA],
  ["whatsapp", MIRA],
  ["telegram", MIRA],
  ["signal", JONAS]
] as const;

export const CHAT_COUNT = CHAT_DEFINITIONS.length;

export async function createChats({
  bridges
}: Deployment): Promise<DirectChat[]> {
  const chats: DirectChat[] = [];
  for (const [bridgeName, contact] of CHAT_DEFINITIONS)
    chats.push(await bridges[bridgeName].createDirectChat(contact));
  return chats;
}

/** The bodies of the chat's messages on the homeserver, oldest first. */
export async function fetchServerTexts(chat: DirectChat): Promise<string[]> {
  return (await chat.getEvents())
    .filter(event => event.type === "m.room.message")
    .map(event => String(event.content.body));
}

/** The threads and each room's messages, without the IDs and timestamps that differ between runs. */
export async function readDeviceState(device: TestDevice) {
  const entries = (await device.getInbox()).map(async thread => {
    const messages = await device.getMessages(thread.id);
    const networks = thread.networks.toSorted();
    const timelines = networks.map(network =>
      messages
        .filter(message => message.network === network)
        .map(({ body, direction, sendState }) => ({
          body,
          direction,
          sendState
        }))
    );
    const key = `${thread.title} on ${networks.join()}`;
    return [key, { unreadCount: thread.unread, timelines }] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}
