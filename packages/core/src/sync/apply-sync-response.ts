import {
  parseSyncedRoom,
  peekLastEventTs,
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
import { splitIntoBatches, type Clock } from "../runtime";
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

/** Enough for the first inbox page, and short enough not to hold up the screens' reads. */
const ROOMS_PER_TRANSACTION = 50;

export interface ApplySyncDependencies {
  store: Store;
  client: MatrixClient;
  decryptor: Decryptor;
  userId: string;
  clock: Clock;
}

function listRoomsByRecency({ rooms }: SyncResponse) {
  return (["leave", "invite", "join"] as const)
    .flatMap(membership =>
      Object.entries(rooms[membership]).map(([roomId, data]) => ({
        roomId,
        membership,
        data,
        ts: peekLastEventTs(data)
      }))
    )
    .sort((first, second) => second.ts - first.ts);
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

/**
 * Commits the keys, then the rooms from the most recent, and the sync token last.
 * Applying a batch twice changes nothing, so a crash in between is harmless.
 */
export async function applySyncResponse(
  response: SyncResponse,
  dependencies: ApplySyncDependencies
): Promise<void> {
  const { store, decryptor, clock } = dependencies;
  await decryptor.receiveKeys(response);
  if (response.account_data.length > 0) {
    await store.write(transaction =>
      applyGlobalAccountData(transaction, response.account_data)
    );
  }

  for (const batch of splitIntoBatches(
    listRoomsByRecency(response),
    ROOMS_PER_TRANSACTION
  )) {
    const rooms = batch.map(({ roomId, membership, data }) =>
      parseSyncedRoom(roomId, membership, data)
    );
    for (const { roomId, timeline } of rooms) {
      timeline.events = await decryptor.decryptEvents(roomId, timeline.events);
    }
    await store.write(transaction =>
      applyRooms(transaction, rooms, dependencies)
    );
    // Yields to rendering and touch handling.
    await clock.waitFor(0);
  }

  await store.write(async transaction => {
    await deleteLeftRooms(transaction);
    await transaction.execute("UPDATE account SET syncToken = ?", [
      response.next_batch
    ]);
  });
}
