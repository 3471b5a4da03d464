import { readObject, readString, type RoomEvent } from "../matrix";
import {
  insertRows,
  selectValues,
  JSON_LIST,
  type Transaction
} from "../storage";
import type { BridgeState } from "./network";
import { readTrustedBotIds } from "./trust";

/** The `BridgeState` of the current row of `rooms`. A login without a state notice is connected. */
export const ROOM_BRIDGE_STATE_SQL = `
  coalesce(
    (SELECT state FROM bridge_logins
     WHERE botUserId = rooms.botUserId AND loginId = coalesce(rooms.loginId, loginId)
     ORDER BY state = 'connected' DESC LIMIT 1),
    'connected')`;

function mapStateEvent(stateEvent: string): BridgeState {
  switch (stateEvent) {
    case "CONNECTED":
    case "BACKFILLING":
      return "connected";
    case "STARTING":
    case "CONNECTING":
      return "connecting";
    default:
      return "error";
  }
}

function parseStateNotice({ sender, content, origin_server_ts }: RoomEvent) {
  const notice = readObject(content, "fi.mau.bridge_state");
  const stateEvent = readString(notice, "state_event");
  const loginId = readString(notice, "remote_id");
  if (!stateEvent || !loginId) return null;
  return {
    botUserId: sender,
    loginId,
    state: mapStateEvent(stateEvent),
    lastError: readString(notice, "message") ?? readString(notice, "error"),
    updatedTs: origin_server_ts
  };
}

/** Stores the login states that trusted bots announce among `events`. */
export async function applyStateNotices(
  transaction: Transaction,
  events: readonly RoomEvent[]
): Promise<void> {
  const notices = events
    .map(parseStateNotice)
    .filter(notice => notice !== null);
  if (notices.length === 0) return;

  const trustedBotIds = await readTrustedBotIds(transaction);
  const logins = notices.filter(notice => trustedBotIds.has(notice.botUserId));
  await insertRows(
    transaction,
    "bridge_logins",
    logins,
    `ON CONFLICT (botUserId, loginId) DO UPDATE
     SET state = excluded.state, lastError = excluded.lastError, updatedTs = excluded.updatedTs
     WHERE excluded.updatedTs >= updatedTs`
  );
  const roomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM rooms WHERE botUserId IN ${JSON_LIST}`,
    [JSON.stringify(logins.map(login => login.botUserId))]
  );
  transaction.markChanged("bridges");
  transaction.markChanged("thread", roomIds);
}
