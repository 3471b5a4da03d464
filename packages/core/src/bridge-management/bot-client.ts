import {
  getCommandPrefix,
  readBridgeRecord,
  updateBridgeRecord
} from "../bridges";
import { createTaskQueue } from "../runtime";
import { readBotMessages, type BotMessage, type BotRoom } from "./bot-messages";
import {
  isEncryptionRequiredReply,
  isUnknownCommandReply,
  parseCommandPrefix
} from "./bot-replies";
import type { BridgeDependencies } from "./dependencies";
import { BridgeCommandError } from "./errors";
import { encryptManagementRoom, openManagementRoom } from "./management-room";
import type { SentText, TextSender } from "./text-sender";
import { waitForBot } from "./wait-for-bot";

export type ReplyMatcher = (body: string) => boolean;

/**
 * Talks to one bot, one command at a time, because a reply does not name its command.
 * Both methods add the prefix, and reject with `BridgeCommandError`, `BotTextTooLongError` or a request error.
 */
export interface BotClient {
  /** Resolves with the first expected reply or, after the timeout, with the first of any kind. */
  runCommand(
    command: string,
    isExpectedReply?: ReplyMatcher
  ): Promise<BotMessage>;
  /** Resolves once the homeserver has the text. */
  sendText(text: string, options?: { isSecret: boolean }): Promise<SentText>;
}

export function createBotClient(
  dependencies: BridgeDependencies,
  sendRawText: TextSender,
  botUserId: string
): BotClient {
  const { store, isOnline, syncNow } = dependencies;
  const enqueueTask = createTaskQueue();
  const readRecord = () =>
    store.read(reader => readBridgeRecord(reader, botUserId));
  const readPrefix = async () =>
    getCommandPrefix(botUserId, await readRecord());
  const savePrefix = (commandPrefix: string) =>
    store.write(transaction =>
      updateBridgeRecord(transaction, botUserId, { commandPrefix })
    );

  async function addPrefix(text: string) {
    const prefix = await readPrefix();
    return prefix ? `${prefix} ${text}` : text;
  }

  async function requestReply(
    room: BotRoom,
    text: string,
    isExpectedReply: ReplyMatcher = () => true
  ) {
    const { eventId } = await sendRawText(room, text);
    const matchers = [
      isExpectedReply,
      isUnknownCommandReply,
      isEncryptionRequiredReply
    ];
    return waitForBot(dependencies, room, async (reader, isTimedOut) =>
      (await readBotMessages(reader, room, eventId)).find(
        ({ body }) => isTimedOut || matchers.some(isMatch => isMatch(body))
      )
    );
  }

  async function sendCommand(
    room: BotRoom,
    text: string,
    isExpectedReply?: ReplyMatcher
  ) {
    const reply = await requestReply(room, text, isExpectedReply);
    if (!isEncryptionRequiredReply(reply.body)) return reply;
    await encryptManagementRoom(dependencies, room);
    return requestReply(room, text, isExpectedReply);
  }

  /** The management room needs no prefix, and its help text names the operator's. */
  async function askForPrefix(room: BotRoom) {
    const help = await sendCommand(room, "help");
    await savePrefix(
      parseCommandPrefix(help.body) ?? (await readPrefix()) ?? ""
    );
  }

  async function prepareRoom(): Promise<BotRoom> {
    // The app may only be catching up, as after a start.
    if (!isOnline.getValue()) await syncNow();
    if (!isOnline.getValue())
      throw new BridgeCommandError("offline", botUserId);

    const room = await openManagementRoom(dependencies, botUserId);
    const [welcome] = await store.read(reader =>
      readBotMessages(reader, room, null)
    );
    // The welcome names a prefix only if the bot manages the user from another room.
    const announcedPrefix = parseCommandPrefix(welcome?.body ?? "");
    if (announcedPrefix && !(await readRecord())?.commandPrefix)
      await savePrefix(announcedPrefix);
    if (announcedPrefix && room.isNew)
      await sendCommand(room, await addPrefix("set-management-room"));
    if ((await readPrefix()) === undefined) await askForPrefix(room);
    return room;
  }

  return {
    runCommand: (command, isExpectedReply) =>
      enqueueTask(async () => {
        const room = await prepareRoom();
        const text = await addPrefix(command);
        const reply = await sendCommand(room, text, isExpectedReply);
        const isPrefixAssumed =
          typeof (await readRecord())?.commandPrefix !== "string";
        if (!isUnknownCommandReply(reply.body) || !isPrefixAssumed)
          return reply;

        await askForPrefix(room);
        const correctedText = await addPrefix(command);
        return correctedText === text
          ? reply
          : sendCommand(room, correctedText, isExpectedReply);
      }),

    sendText: (text, options) =>
      enqueueTask(async () => {
        const room = await prepareRoom();
        return sendRawText(room, await addPrefix(text), options);
      })
  };
}
