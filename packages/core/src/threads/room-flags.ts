import {
  listMuteRules,
  parsePushRules,
  PUSH_RULES_EVENT_TYPE,
  readObject,
  type BasicEvent,
  type SyncedRoom
} from "../matrix";
import { THREAD_ID_SQL } from "../messages";
import { listSymmetricDifference } from "../runtime";
import { selectValues, upsertRows, type Transaction } from "../storage";
import { updateThreadSummaries } from "./summaries";
import type { ThreadFlag } from "./types";

export const FLAG_TAGS = { pinned: "m.favourite", archived: "m.lowpriority" };

export const MARKED_UNREAD_EVENT_TYPE = "m.marked_unread";

interface RoomFlag {
  roomId: string;
  flag: ThreadFlag;
  isSet: boolean;
}

function parseRoomFlags(
  roomId: string,
  { type, content }: BasicEvent
): RoomFlag[] {
  if (type === MARKED_UNREAD_EVENT_TYPE)
    return [{ roomId, flag: "markedUnread", isSet: content.unread === true }];
  if (type !== "m.tag") return [];
  const tags = readObject(content, "tags") ?? {};
  return [
    { roomId, flag: "pinned", isSet: FLAG_TAGS.pinned in tags },
    { roomId, flag: "archived", isSet: FLAG_TAGS.archived in tags }
  ];
}

function saveSyncedValues(transaction: Transaction, flags: RoomFlag[]) {
  const rows = flags.map(({ isSet, ...key }) => ({
    ...key,
    syncedValue: Number(isSet)
  }));
  return upsertRows(transaction, "room_flags", ["roomId", "flag"], rows);
}

/** Stores the flags in the rooms' account data. The caller updates the summaries. */
export function saveSyncedFlags(
  transaction: Transaction,
  rooms: readonly SyncedRoom[]
): Promise<void> {
  return saveSyncedValues(
    transaction,
    rooms.flatMap(({ roomId, account_data }) =>
      account_data.flatMap(event => parseRoomFlags(roomId, event))
    )
  );
}

/** Applies the push rules, if they are among the global account data `events`. */
export async function applySyncedMutes(
  transaction: Transaction,
  events: readonly BasicEvent[]
): Promise<void> {
  const event = events.find(({ type }) => type === PUSH_RULES_EVENT_TYPE);
  if (!event) return;
  const mutedRoomIds = new Set(
    listMuteRules(parsePushRules(event.content)).map(rule => rule.roomId)
  );
  const previousRoomIds = await selectValues<string>(
    transaction,
    "SELECT roomId FROM room_flags WHERE flag = 'muted' AND syncedValue"
  );
  const changedRoomIds = listSymmetricDifference(
    new Set(previousRoomIds),
    mutedRoomIds
  );
  await saveSyncedValues(
    transaction,
    changedRoomIds.map(roomId => ({
      roomId,
      flag: "muted",
      isSet: mutedRoomIds.has(roomId)
    }))
  );
  await updateThreadSummaries(transaction, changedRoomIds);
}

/** Changes `flag` in each room of the thread, and queues the uploads. */
export async function changeThreadFlag(
  transaction: Transaction,
  threadId: string,
  flag: ThreadFlag,
  isSet: boolean
): Promise<void> {
  const roomIds = await selectValues<string>(
    transaction,
    `SELECT rooms.roomId FROM rooms
     LEFT JOIN room_flags ON room_flags.roomId = rooms.roomId AND flag = ?
     WHERE threadId = ${THREAD_ID_SQL} AND coalesce(isSet, 0) != ?`,
    [flag, threadId, Number(isSet)]
  );
  if (roomIds.length === 0) return;
  await upsertRows(
    transaction,
    "room_flags",
    ["roomId", "flag"],
    roomIds.map(roomId => ({ roomId, flag, pendingValue: Number(isSet) }))
  );
  await updateThreadSummaries(transaction, roomIds);
}
