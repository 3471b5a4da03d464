import {
  addDirectRoom,
  hasStatus,
  isPermanentRefusal,
  joinRoom,
  type MatrixClient
} from "../matrix";
import type { Logger } from "../runtime";
import {
  insertRows,
  JSON_LIST,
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

/** Twice the burst that Synapse allows by default. */
const UNLIMITED_JOIN_COUNT = 20;

export interface JoinQueueDependencies {
  store: Store;
  client: MatrixClient;
  userId: string;
  logger: Logger;
}

async function readNewEntries(reader: Reader) {
  return (await readInvites(reader))
    .filter(invite => invite.network && invite.status === null)
    .map(({ roomId }) => ({ roomId, source: "bridge" }));
}

/** Queues the invites of trusted bridges. A tombstone queues nothing, since it can name any room. */
export async function enqueueAutomaticJoins({
  store
}: JoinQueueDependencies): Promise<void> {
  const entries = await store.read(readNewEntries);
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
