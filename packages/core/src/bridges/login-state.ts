import { readObject, readString, type RoomEvent } from "../matrix";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Transaction
} from "../storage";
import {
  markBridgeChanged,
  readBridgeRecord,
  updateBridgeRecord
} from "./bridge-record";
import type { BridgeState } from "./network";

/** One of the user's accounts on a bridge's network. */
export type BridgeLogin = {
  loginId: string;
  /** A phone number, email address or name. */
  name: string;
  state: Exclude<BridgeState, "found">;
  /** In the bridge's words. */
  lastError: string | null;
};

/**
 * The `BridgeState` of the current row of `rooms`. A login is connected unless the
 * bridge has said otherwise, or has omitted it from a list that is newer than the room.
 * A room that another has replaced takes no messages.
 */
export const ROOM_BRIDGE_STATE_SQL = `
  coalesce(
    (SELECT 'error' FROM room_state
     WHERE roomId = rooms.roomId AND type = 'm.room.tombstone' AND stateKey = ''
       AND json_extract(content, '$.replacement_room') != ''),
    (SELECT 'error' FROM bridges WHERE botUserId = rooms.botUserId AND unansweredTs IS NOT NULL),
    (SELECT state FROM bridge_logins
     WHERE botUserId = rooms.botUserId AND loginId = coalesce(rooms.loginId, loginId)
     ORDER BY state = 'connected' DESC LIMIT 1),
    (SELECT 'found' FROM bridges WHERE botUserId = rooms.botUserId AND listedTs > rooms.createdTs),
    'connected')`;

/** `stateEvent` is empty for a login that has not reported a state since its bridge started. */
export function mapStateEvent(stateEvent: string): BridgeLogin["state"] {
  switch (stateEvent) {
    case "":
    case "CONNECTED":
    case "BACKFILLING":
      return "connected";
    case "STARTING":
    case "CONNECTING":
    case "TRANSIENT_DISCONNECT":
      return "connecting";
    default:
      return "error";
  }
}

function parseStateNotice(
  { content }: RoomEvent,
  userId: string
): BridgeLogin | null {
  const notice = readObject(content, "fi.mau.bridge_state");
  const stateEvent = readString(notice, "state_event");
  const loginId = readString(notice, "remote_id");
  // A room that the user shares with someone else also gets the notices about their logins.
  const ownerId = readString(notice, "user_id") ?? userId;
  if (!stateEvent || !loginId || ownerId !== userId) return null;
  return {
    loginId,
    name: readString(notice, "remote_name") ?? loginId,
    state: mapStateEvent(stateEvent),
    lastError: readString(notice, "message") ?? readString(notice, "error")
  };
}

/**
 * Returns the rooms to classify again: a direct chat with a guest counts as a group
 * until its login proves to be the user's own.
 */
async function saveLogins(
  transaction: Transaction,
  botUserId: string,
  logins: readonly BridgeLogin[],
  updatedTs: number
): Promise<string[]> {
  const affectedRoomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM json_each(?) CROSS JOIN rooms ON botUserId = ? AND loginId = value AND kind = 'group'
     WHERE value NOT IN (SELECT loginId FROM bridge_logins WHERE botUserId = ?)`,
    [JSON.stringify(logins.map(login => login.loginId)), botUserId, botUserId]
  );
  // A list of logins has no error texts, so a notice's text lasts as long as its state.
  await insertRows(
    transaction,
    "bridge_logins",
    logins.map(login => ({ ...login, botUserId, updatedTs })),
    `ON CONFLICT (botUserId, loginId) DO UPDATE SET
       name = excluded.name, state = excluded.state, updatedTs = excluded.updatedTs,
       lastError = coalesce(excluded.lastError, iif(state = excluded.state, lastError, NULL))
     WHERE excluded.updatedTs >= updatedTs`
  );
  return affectedRoomIds;
}

/** Stores the login states that `botEvents`, all from trusted bots, announce. Returns the rooms to classify again. */
export async function applyStateNotices(
  transaction: Transaction,
  userId: string,
  botEvents: readonly RoomEvent[]
): Promise<string[]> {
  const affectedRoomIds: string[] = [];
  for (const event of botEvents) {
    const login = parseStateNotice(event, userId);
    if (!login) continue;
    const record = await readBridgeRecord(transaction, event.sender);
    // A notice from history must not bring back a login that has been removed since.
    if (event.origin_server_ts < (record?.listedTs ?? 0)) continue;
    affectedRoomIds.push(
      ...(await saveLogins(
        transaction,
        event.sender,
        [login],
        event.origin_server_ts
      ))
    );
    await markBridgeChanged(transaction, event.sender);
  }
  return affectedRoomIds;
}

/** Stores the bot's answer to `list-logins`, which it sent at `listedTs`. Returns the rooms to classify again. */
export async function saveLoginList(
  transaction: Transaction,
  botUserId: string,
  logins: readonly BridgeLogin[],
  listedTs: number
): Promise<string[]> {
  // A bridge that has lost its last login keeps it as an error, so that the user is told.
  const unlistedLoginAction =
    logins.length === 0
      ? "UPDATE bridge_logins SET state = 'error'"
      : "DELETE FROM bridge_logins";
  await transaction.execute(
    `${unlistedLoginAction} WHERE botUserId = ? AND updatedTs <= ? AND loginId NOT IN ${JSON_LIST}`,
    [botUserId, listedTs, JSON.stringify(logins.map(login => login.loginId))]
  );
  await updateBridgeRecord(transaction, botUserId, {
    listedTs,
    unansweredTs: null
  });
  return saveLogins(transaction, botUserId, logins, listedTs);
}
