import {
  addDirectRoom,
  getServerName,
  hasStatus,
  isPermanentRefusal,
  joinRoom,
  type MatrixClient
} from "../matrix";
import type { Clock, Logger } from "../runtime";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  upsertRows,
  type Reader,
  type Store
} from "../storage";
import {
  readFinishedRoomIds,
  readNextEntry,
  updateEntry,
  type QueueEntry
} from "./queue-entries";
import { readInvites } from "./stored-invites";
import { readTombstones } from "./tombstones";

/** The user has had time to follow an older tombstone, and may have left its replacement. */
const MAX_TOMBSTONE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Twice the burst that Synapse allows by default. */
const UNLIMITED_JOIN_COUNT = 20;

export interface JoinQueueDependencies {
  store: Store;
  client: MatrixClient;
  userId: string;
  clock: Clock;
  logger: Logger;
}

/** The rooms to join without asking: portals of trusted bridges, and replacements of joined rooms. */
async function readNewEntries(reader: Reader, nowTs: number) {
  const queuedRoomIds = await selectValues<string>(
    reader,
    "SELECT roomId FROM join_queue"
  );
  const replacements = (await readTombstones(reader))
    .filter(
      ({ isReplacementJoined, ts }) =>
        !isReplacementJoined && nowTs - ts < MAX_TOMBSTONE_AGE_MS
    )
    .map(({ replacementRoomId, sender }) => ({
      roomId: replacementRoomId,
      source: "tombstone",
      viaServerName: getServerName(sender)
    }));
  const portals = (await readInvites(reader))
    .filter(invite => invite.network)
    .map(({ roomId }) => ({ roomId, source: "bridge", viaServerName: null }));
  return [...replacements, ...portals].filter(
    entry => !queuedRoomIds.includes(entry.roomId)
  );
}

export async function enqueueAutomaticJoins({
  store,
  clock
}: JoinQueueDependencies): Promise<void> {
  const entries = await store.read(reader =>
    readNewEntries(reader, clock.getTime())
  );
  if (entries.length === 0) return;
  await store.write(async transaction => {
    await insertRows(transaction, "join_queue", entries);
    transaction.markChanged("invites");
  });
}

function recordRateLimit(store: Store, isLimited: boolean) {
  return store.write(async transaction => {
    await upsertRows(
      transaction,
      "join_rate_limit",
      ["id"],
      [{ id: 1, isLimited: Number(isLimited) }]
    );
    transaction.markChanged("bridges");
  });
}

async function joinEntryRoom(
  { roomId, source, viaServerName }: QueueEntry,
  { store, client, userId }: JoinQueueDependencies
) {
  const invites = source === "user" ? await store.read(readInvites) : [];
  const directInvite = invites.find(
    invite => invite.roomId === roomId && invite.isDirect && !invite.network
  );
  // Precedes the join, which replaces the invite that marks the room as direct.
  if (directInvite)
    await addDirectRoom(client, userId, {
      roomId,
      peerUserId: directInvite.inviterId
    });
  await joinRoom(client, roomId, viaServerName ?? undefined);
}

/** Rejects if the queue must pause before its next attempt. */
async function attemptEntry(
  entry: QueueEntry,
  dependencies: JoinQueueDependencies
) {
  const { store, logger } = dependencies;
  const saveChanges = (changes: Partial<QueueEntry>) =>
    store.write(transaction =>
      updateEntry(transaction, { ...entry, ...changes })
    );
  try {
    await joinEntryRoom(entry, dependencies);
  } catch (error) {
    if (isPermanentRefusal(error)) {
      logger.warn("invites.joinRefused", error);
      return saveChanges({ status: "refused" });
    }
    if (hasStatus(error, 429)) await recordRateLimit(store, true);
    else await saveChanges({ failureCount: entry.failureCount + 1 });
    throw error;
  }
  await saveChanges({ status: "joined" });
}

/** Joins the queued rooms one at a time. */
export async function flushJoinQueue(
  dependencies: JoinQueueDependencies
): Promise<void> {
  const { store } = dependencies;
  for (let joinCount = 1; ; joinCount++) {
    const entry = await store.read(readNextEntry);
    if (!entry) break;
    await attemptEntry(entry, dependencies);
    if (joinCount === UNLIMITED_JOIN_COUNT) await recordRateLimit(store, false);
  }

  const finishedRoomIds = await store.read(readFinishedRoomIds);
  if (finishedRoomIds.length === 0) return;
  await store.write(transaction =>
    transaction.execute(`DELETE FROM join_queue WHERE roomId IN ${JSON_LIST}`, [
      JSON.stringify(finishedRoomIds)
    ])
  );
}
