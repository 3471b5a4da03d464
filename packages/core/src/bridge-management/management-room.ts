import { createDirectRoom, enableRoomEncryption, leaveRoom } from "../matrix";
import { selectValues, type Reader } from "../storage";
import { readBotMessages, type BotRoom } from "./bot-messages";
import type { BridgeDependencies } from "./dependencies";
import { BridgeCommandError } from "./errors";
import { retryAfterRateLimit } from "./rate-limit";
import { waitForBot } from "./wait-for-bot";

interface ManagementRoom extends BotRoom {
  encrypted: number;
  isBotInvited: number;
}

/** Of the rooms that only the user and the bot can read, the one in which the bot wrote last. */
export async function readManagementRoom(
  reader: Reader,
  botUserId: string
): Promise<ManagementRoom | undefined> {
  const [room] = await reader.selectRows<ManagementRoom>(
    `SELECT roomId, botUserId, encrypted, EXISTS (
       SELECT 1 FROM members WHERE roomId = rooms.roomId AND userId = botUserId AND membership = 'invite'
     ) AS isBotInvited
     FROM rooms WHERE botUserId = ? AND kind = 'management' AND membership = 'join'
       AND NOT EXISTS (SELECT 1 FROM room_state WHERE roomId = rooms.roomId AND (
         (type = 'm.room.join_rules' AND json_extract(content, '$.join_rule') != 'invite')
         OR (type = 'm.room.history_visibility'
           AND json_extract(content, '$.history_visibility') = 'world_readable')))
     ORDER BY isBotInvited,
       (SELECT max(ts) FROM events WHERE roomId = rooms.roomId AND sender = botUserId) DESC
     LIMIT 1`,
    [botUserId]
  );
  return room;
}

/** A bot that accepts takes commands only after its welcome, if it has one. */
async function readInviteAnswer(
  reader: Reader,
  room: BotRoom,
  isTimedOut: boolean
) {
  const [membership] = await selectValues<string>(
    reader,
    "SELECT membership FROM members WHERE roomId = ? AND userId = ?",
    [room.roomId, room.botUserId]
  );
  if (membership === "leave") return "declined";
  const hasWelcome = (await readBotMessages(reader, room, null)).length > 0;
  return membership === "join" && (hasWelcome || isTimedOut)
    ? "accepted"
    : undefined;
}

/** Only the bot's own state event proves support, since a user can encrypt any portal. */
async function hasEncryptedPortal(reader: Reader, botUserId: string) {
  const rows = await reader.selectRows(
    `SELECT 1 FROM rooms CROSS JOIN room_state USING (roomId)
     WHERE botUserId = ? AND type = 'm.room.encryption' AND sender = botUserId LIMIT 1`,
    [botUserId]
  );
  return rows.length > 0;
}

export async function encryptManagementRoom(
  dependencies: BridgeDependencies,
  { roomId }: BotRoom
): Promise<void> {
  const { client, syncNow } = dependencies;
  await retryAfterRateLimit(dependencies, () =>
    enableRoomEncryption(client, roomId)
  );
  // The event sender reads the room's encryption from the database.
  await syncNow();
}

/** Finds or creates a room that the bot has joined. Rejects with `BridgeCommandError`. */
export async function openManagementRoom(
  dependencies: BridgeDependencies,
  botUserId: string
): Promise<BotRoom & { isNew: boolean }> {
  const { store, client } = dependencies;
  const storedRoom = await store.read(reader =>
    readManagementRoom(reader, botUserId)
  );
  const roomId =
    storedRoom?.roomId ??
    (await retryAfterRateLimit(dependencies, () =>
      createDirectRoom(client, botUserId)
    ));
  const room = { botUserId, roomId };
  if (storedRoom && !storedRoom.isBotInvited) return { ...room, isNew: false };

  const answer = await waitForBot(dependencies, room, (reader, isTimedOut) =>
    readInviteAnswer(reader, room, isTimedOut)
  );
  if (answer === "declined") {
    await leaveRoom(client, roomId);
    throw new BridgeCommandError("notPermitted", botUserId);
  }
  if (await store.read(reader => hasEncryptedPortal(reader, botUserId)))
    await encryptManagementRoom(dependencies, room);
  return { ...room, isNew: true };
}
