import type { Deployment, DirectChat } from "../bridges";
import {
  createEncryptionDevice,
  enableEncryption
} from "../bridges/encryption-device";
import { MIRA, type TestDevice } from "../support";

const JONAS = { name: "Jonas", phoneNumber: "+4915550000002" };
/** Mira's first two chats merge by phone number. Telegram hides the number. */
const UNENCRYPTED_BRIDGE_NAMES = ["signal", "whatsapp", "telegram"] as const;

export const CHAT_COUNT = UNENCRYPTED_BRIDGE_NAMES.length + 1;
/** The key of the encrypted chat in the result of `readDeviceState`. */
export const ENCRYPTED_THREAD_KEY = "Jonas on signal";

/** A chat as its bridge sees it. */
export interface BridgedChat {
  roomId: string;
  sendContactText: (text: string) => Promise<string>;
  /** The bodies of all messages on the homeserver, oldest first. Rejects if the bridge cannot decrypt one. */
  fetchServerTexts: () => Promise<string[]>;
}

async function fetchEventsOfType(chat: DirectChat, type: string) {
  return (await chat.getEvents()).filter(event => event.type === type);
}

function wrapUnencryptedChat(chat: DirectChat): BridgedChat {
  return {
    roomId: chat.roomId,
    sendContactText: text => chat.contact.sendText(text),
    fetchServerTexts: async () =>
      (await fetchEventsOfType(chat, "m.room.message")).map(event =>
        String(event.content.body)
      )
  };
}

async function createEncryptedChat(
  { homeserver, bridges: { signal } }: Deployment,
  messagesPerRoomKey: number
): Promise<BridgedChat> {
  const chat = await signal.createDirectChat(JONAS);
  const settings = { rotation_period_msgs: messagesPerRoomKey };
  await enableEncryption(chat.bot, settings);
  const botDevice = await createEncryptionDevice(
    homeserver,
    signal.bot,
    settings
  );
  const decryptedTexts: string[] = [];
  return {
    roomId: chat.roomId,
    sendContactText: text => botDevice.sendText(chat.contact, text),
    async fetchServerTexts() {
      const events = await fetchEventsOfType(chat, "m.room.encrypted");
      for (const event of events.slice(decryptedTexts.length)) {
        const { content } = await botDevice.decryptEvent(chat.roomId, event);
        decryptedTexts.push(String(content.body));
      }
      return [...decryptedTexts];
    }
  };
}

/** Mira's three unencrypted chats, then Jonas's encrypted one. */
export async function createChats(
  deployment: Deployment,
  messagesPerRoomKey: number
): Promise<BridgedChat[]> {
  const chats: BridgedChat[] = [];
  for (const bridgeName of UNENCRYPTED_BRIDGE_NAMES) {
    const chat = await deployment.bridges[bridgeName].createDirectChat(MIRA);
    chats.push(wrapUnencryptedChat(chat));
  }
  return [...chats, await createEncryptedChat(deployment, messagesPerRoomKey)];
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
