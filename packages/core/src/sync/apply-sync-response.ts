import {
  parseSyncedRoom,
  type BasicEvent,
  type MatrixClient,
  type SyncedRoom,
  type SyncResponse
} from "../matrix";
import { queueNotificationEvents } from "../notifications";
import {
  GLOBAL_SCOPE,
  listStateEvents,
  readDirectPeerIds,
  saveAccountData,
  saveRooms
} from "../rooms";
import type { Clock } from "../runtime";
import type { Store, Transaction } from "../storage";
import {
  applySyncedMutes,
  applySyncedPreferences,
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

async function parseAndDecryptRooms(
  batch: readonly UnparsedRoom[],
  { decryptor, clock }: ApplySyncDependencies
): Promise<SyncedRoom[]> {
  const rooms: SyncedRoom[] = [];
  for (const { roomId, membership, data } of batch) {
    const room = parseSyncedRoom(roomId, membership, data);
    const { timeline } = room;
    timeline.events = await decryptor.decryptEvents(roomId, timeline.events);
    rooms.push(room);
    if (rooms.length % PARSED_ROOMS_PER_TASK === 0) await clock.waitFor(0);
  }
  return rooms;
}

function hasStateChanges(room: SyncedRoom): boolean {
  return (
    room.summary?.["m.joined_member_count"] !== undefined ||
    listStateEvents(room).length > 0
  );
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

async function applyRooms(
  transaction: Transaction,
  rooms: readonly SyncedRoom[],
  { userId, clock, client }: ApplySyncDependencies
) {
  await saveRooms(transaction, rooms);
  await saveAccountData(
    transaction,
    rooms.flatMap(({ roomId, account_data }) =>
      account_data.map(event => ({ ...event, roomId }))
    )
  );
  await saveSyncedFlags(transaction, rooms);
  await queueNotificationEvents(transaction, rooms);
  await appendTimelines(
    transaction,
    userId,
    rooms,
    getMaxEventTs(clock, client)
  );
  await saveReceipts(transaction, userId, rooms);
  await saveTypingStates(transaction, rooms, clock.getTime());

  const rebuiltRoomIds = rooms.filter(hasStateChanges).map(room => room.roomId);
  await rebuildThreads(transaction, rebuiltRoomIds);
  await applySyncedPreferences(transaction, rooms);
  await updateRoomSummaries(
    transaction,
    rooms
      .map(room => room.roomId)
      .filter(roomId => !rebuiltRoomIds.includes(roomId))
  );
  // In the same transaction, so that a declined invite never appears as a thread.
  if (rooms.some(room => room.membership === "leave"))
    await deleteLeftRooms(transaction);
}

async function completeSync(transaction: Transaction, syncToken: string) {
  await deleteLeftRooms(transaction);
  await transaction.execute("UPDATE account SET syncToken = ?", [syncToken]);
}

/**
 * Commits the keys, then the rooms from the most recent, and the sync token with the last.
 * Applying a batch twice changes nothing, so a crash in between is harmless.
 */
export async function applySyncResponse(
  response: SyncResponse,
  dependencies: ApplySyncDependencies
): Promise<void> {
  const { store, decryptor, clock } = dependencies;
  const batches = await planRoomBatches(response, dependencies);
  await decryptor.receiveKeys(response);
  if (response.account_data.length > 0) {
    await store.write(transaction =>
      applyGlobalAccountData(transaction, response.account_data)
    );
  }

  for (const batch of batches) {
    const rooms = await parseAndDecryptRooms(batch, dependencies);
    const isLastBatch = batch === batches.at(-1);
    await store.write(async transaction => {
      if (rooms.length > 0) await applyRooms(transaction, rooms, dependencies);
      if (isLastBatch) await completeSync(transaction, response.next_batch);
    });
    // Yields to rendering and touch handling.
    if (!isLastBatch) await clock.waitFor(0);
  }
}
