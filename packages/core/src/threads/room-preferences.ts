import type { Network } from "../bridges";
import { parseContent, type SyncedRoom } from "../matrix";
import {
  JSON_LIST,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import {
  listChangedFields,
  parsePreferenceRecord,
  pickFields,
  PREFERENCES_EVENT_TYPE,
  reconcileRecords,
  updateRecord,
  type PreferenceRecord,
  type RoomPreferences
} from "./preference-record";
import { refreshThreads } from "./refresh-threads";
import { readThreadRooms } from "./thread-rooms";

export interface PreferenceChange {
  roomId: string;
  values: Partial<RoomPreferences>;
}

interface StoredRecord {
  roomId: string;
  record: PreferenceRecord;
  isUploadPending: boolean;
}

/** Adds to each item the stored record of its room, or the default record. */
export async function attachPreferences<Item extends { roomId: string }>(
  reader: Reader,
  items: readonly Item[]
): Promise<(Item & { record: PreferenceRecord })[]> {
  if (items.length === 0) return [];
  const rows = await reader.selectRows<{ roomId: string; content: string }>(
    `SELECT roomId, content FROM room_preferences WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(items.map(item => item.roomId))]
  );
  const contentsByRoomId = new Map(
    rows.map(row => [row.roomId, parseContent(row.content)])
  );
  return items.map(item => ({
    ...item,
    record: parsePreferenceRecord(contentsByRoomId.get(item.roomId) ?? {})
  }));
}

async function saveRecords(
  transaction: Transaction,
  records: readonly StoredRecord[]
) {
  if (records.length === 0) return;
  const rows = records.map(({ roomId, record, isUploadPending }) => ({
    roomId,
    content: JSON.stringify(record),
    isUploadPending: Number(isUploadPending)
  }));
  await upsertRows(transaction, "room_preferences", ["roomId"], rows);
  await refreshThreads(
    transaction,
    rows.map(row => row.roomId)
  );
  transaction.markChanged("contacts");
}

/** Applies a decision of the user and queues its upload. Returns the changes that revert it. */
export async function changePreferences(
  transaction: Transaction,
  changes: readonly PreferenceChange[],
  nowTs: number
): Promise<PreferenceChange[]> {
  const effectiveChanges = (
    await attachPreferences(transaction, changes)
  ).filter(
    ({ record, values }) => listChangedFields(record, values).length > 0
  );
  await saveRecords(
    transaction,
    effectiveChanges.map(({ roomId, record, values }) => ({
      roomId,
      record: updateRecord(record, values, nowTs),
      isUploadPending: true
    }))
  );
  return effectiveChanges.map(({ roomId, record, values }) => ({
    roomId,
    values: pickFields(record, listChangedFields(record, values))
  }));
}

/** A null `network` removes the pin. */
export async function savePinnedNetwork(
  transaction: Transaction,
  threadId: string,
  network: Network | null,
  nowTs: number
): Promise<void> {
  const changes = (await readThreadRooms(transaction, [threadId])).map(
    room => ({
      roomId: room.roomId,
      values: { pinnedTs: room.network === network ? nowTs : null }
    })
  );
  await changePreferences(transaction, changes, nowTs);
}

/** Applies the decisions in the rooms' account data, except where this device has a later one. */
export async function applySyncedPreferences(
  transaction: Transaction,
  rooms: readonly SyncedRoom[]
): Promise<void> {
  const events = rooms.flatMap(({ roomId, account_data }) =>
    account_data
      .filter(event => event.type === PREFERENCES_EVENT_TYPE)
      .map(({ content }) => ({ roomId, content }))
  );
  const records = (await attachPreferences(transaction, events)).map(event => {
    const { record, isRemoteStale } = reconcileRecords(
      event.record,
      parsePreferenceRecord(event.content)
    );
    return { roomId: event.roomId, record, isUploadPending: isRemoteStale };
  });
  await saveRecords(transaction, records);
}
