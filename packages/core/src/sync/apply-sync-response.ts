import {
  hasKeyChanges,
  parseSyncedRoom,
  type BasicEvent,
  type MatrixClient,
  type SyncedRoom,
  type SyncResponse
} from "../matrix";
import { queueNotificationEvents } from "../notifications";
import {
  GLOBAL_SCOPE,
  readDirectPeerIds,
  saveAccountData,
  saveRooms
} from "../rooms";
import { SCREEN_READ_DELAY_MS, type Clock } from "../runtime";
import type { Store, Transaction } from "../storage";
import {
  applySyncedMutes,
  applySyncedPreferences,
  assignRoomsToThreads,
  deleteLeftRooms,
  rebuildThreads,
  saveReceipts,
  saveSyncedFlags,
  saveTypingStates,
  updateRoomSummaries
} from "../threads";
import { appendTimelines } from "./append-timelines";
import type { Decryptor } from "./decryptor";
import { getMaxEventTs } from "./event-time";
import { planRoomBatches, type UnparsedRoom } from "./room-batches";

/** Without a JIT compiler, validating a whole batch at once would delay touch handling. */
const PARSED_ROOMS_PER_TASK = 25;

export interface ApplySyncDependencies {
  store: Store;
  client: MatrixClient;
  decryptor: Decryptor;
  userId: string;
  clock: Clock;
}

async function parseRooms(
  batch: readonly UnparsedRoom[],
  clock: Clock
): Promise<SyncedRoom[]> {
  const rooms: SyncedRoom[] = [];
  for (const { roomId, membership, data } of batch) {
    rooms.push(parseSyncedRoom(roomId, membership, data));
    if (rooms.length % PARSED_ROOMS_PER_TASK === 0) await clock.waitFor(0);
  }
  return rooms;
}

async function decryptTimelines(
  rooms: readonly SyncedRoom[],
  decryptor: Decryptor
) {
  for (const { roomId, timeline } of rooms)
    timeline.events = await decryptor.decryptEvents(roomId, timeline.events);
}

async function applyGlobalAccountData(
  transaction: Transaction,
  events: readonly BasicEvent[]
) {
  const previousPeerIds = await readDirectPeerIds(transaction);
  await saveAccountData(
    transaction,
    events.map(event => ({ ...event, roomId: GLOBAL_SCOPE }))
  );
  await applySyncedMutes(transaction, events);
  const peerIds = await readDirectPeerIds(transaction);
  const roomIds = new Set([...previousPeerIds.keys(), ...peerIds.keys()]);
  await rebuildThreads(
    transaction,
    [...roomIds].filter(
      roomId =>
        previousPeerIds.get(roomId)?.join() !== peerIds.get(roomId)?.join()
    )
  );
}

/** Returns the rooms whose threads changed. */
async function applyRoomState(
  transaction: Transaction,
  rooms: readonly SyncedRoom[]
): Promise<string[]> {
  if (rooms.length === 0) return [];
  const classification = await saveRooms(transaction, rooms);
  return classification
    ? assignRoomsToThreads(transaction, classification)
    : [];
}

/** Follows `applyRoomState`, because a room's kind decides how its events are stored and indexed. */
async function applyRoomActivity(
  transaction: Transaction,
  rooms: readonly SyncedRoom[],
  regroupedRoomIds: readonly string[],
  { userId, clock, client }: ApplySyncDependencies
) {
  if (rooms.length === 0) return;
  await saveAccountData(
    transaction,
    rooms.flatMap(({ roomId, account_data }) =>
      account_data.map(event => ({ ...event, roomId }))
    )
  );
  await saveSyncedFlags(transaction, rooms);
  const ranges = await appendTimelines(
    transaction,
    userId,
    rooms,
    getMaxEventTs(clock, client)
  );
  await queueNotificationEvents(transaction, ranges);
  await saveReceipts(transaction, userId, rooms);
  await saveTypingStates(transaction, rooms, clock.getTime());

  await applySyncedPreferences(transaction, rooms);
  await updateRoomSummaries(transaction, [
    ...new Set([...rooms.map(room => room.roomId), ...regroupedRoomIds])
  ]);
  // In the same transaction, so that a declined invite never appears as a thread.
  if (rooms.some(room => room.membership === "leave"))
    await deleteLeftRooms(transaction);
}

async function completeSync(transaction: Transaction, syncToken: string) {
  await deleteLeftRooms(transaction);
  await transaction.execute("UPDATE account SET syncToken = ?", [syncToken]);
}

/**
 * Commits the account data, then the rooms from the top of the inbox, and the sync token
 * with the last. Applying a batch twice changes nothing, so a crash in between is harmless.
 */
async function storeResponse(
  response: SyncResponse,
  dependencies: ApplySyncDependencies
) {
  const { store, decryptor, clock } = dependencies;
  const batches = await planRoomBatches(response, dependencies);
  if (response.account_data.length > 0) {
    await store.write(transaction =>
      applyGlobalAccountData(transaction, response.account_data)
    );
  }

  let parsedRooms = parseRooms(batches[0] ?? [], clock);
  for (const nextBatch of [...batches.slice(1), null]) {
    const rooms = await parsedRooms;
    await decryptTimelines(rooms, decryptor);
    await store.write(
      async transaction => {
        const regroupedRoomIds = await applyRoomState(transaction, rooms);
        // Not awaited: it runs while SQLite stores the events.
        if (nextBatch)
          parsedRooms = clock
            .waitFor(0)
            .then(() => parseRooms(nextBatch, clock));
        await applyRoomActivity(
          transaction,
          rooms,
          regroupedRoomIds,
          dependencies
        );
        if (!nextBatch) await completeSync(transaction, response.next_batch);
      },
      { isDurable: false }
    );
    // Lets the screens queue their reads ahead of the next batch.
    if (nextBatch) await clock.waitFor(0);
  }
  // Lets the screens read the last batch before the jobs start, which wait for the end of a catch-up.
  if (batches.length > 1) await clock.waitFor(SCREEN_READ_DELAY_MS);
}

/** Keys are committed first, because the sync token makes the homeserver delete them. */
export async function applySyncResponse(
  response: SyncResponse,
  dependencies: ApplySyncDependencies,
  { isFirstSync }: { isFirstSync: boolean }
): Promise<void> {
  // Without news of keys it has only key counts, which every response repeats.
  const canDeferKeys = isFirstSync && !hasKeyChanges(response);
  if (!canDeferKeys) await dependencies.decryptor.receiveKeys(response);
  await storeResponse(response, dependencies);
  if (canDeferKeys) await dependencies.decryptor.receiveKeys(response);
}
