import { getServerName, leaveRoom, type OnlineJobFactory } from "../matrix";
import type { Clock } from "../runtime";
import {
  insertRows,
  selectValues,
  waitForStoredValue,
  type Reader
} from "../storage";
import {
  enqueueAutomaticJoins,
  flushJoinQueue,
  type JoinQueueDependencies
} from "./join-queue";
import { countJoinedChats, type JoinStatus } from "./queue-entries";
import { readInvites } from "./stored-invites";
import { readTombstones } from "./tombstones";
import {
  JoinRefusedError,
  type InviteOverview,
  type InviteService
} from "./types";

const JOIN_TIMEOUT_MS = 60_000;

interface InviteDependencies extends JoinQueueDependencies {
  createJob: OnlineJobFactory;
  syncNow: () => Promise<void>;
  clock: Clock;
  signal: AbortSignal;
}

async function readOverview(reader: Reader): Promise<InviteOverview> {
  const overview: InviteOverview = {
    requests: [],
    queuedChats: [],
    joinedChatCount: await countJoinedChats(reader)
  };
  for (const { network, status, isSpace, ...invite } of await readInvites(
    reader
  )) {
    if (status === "joined" || isSpace) continue;
    // A portal that cannot be joined becomes a request, which the user can decline.
    if (network && status !== "refused")
      overview.queuedChats.push({ ...invite, network });
    else overview.requests.push(invite);
  }
  return overview;
}

async function readJoinResult(reader: Reader, roomId: string) {
  const [result] = await selectValues<JoinStatus>(
    reader,
    `SELECT 'joined' FROM rooms WHERE roomId = ? AND membership = 'join'
     UNION ALL SELECT status FROM join_queue WHERE roomId = ? AND status = 'refused'`,
    [roomId, roomId]
  );
  return result;
}

export function createInviteService(
  dependencies: InviteDependencies
): InviteService {
  const { store, client, clock, createJob, syncNow } = dependencies;
  const job = createJob("invites.join", async () => {
    await enqueueAutomaticJoins(dependencies);
    await flushJoinQueue(dependencies);
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("invites")) job.requestRun();
  });

  function enqueueFirst(roomId: string) {
    return store.write(async transaction => {
      const tombstone = (await readTombstones(transaction)).find(
        ({ replacementRoomId }) => replacementRoomId === roomId
      );
      const entry = {
        roomId,
        source: "user",
        viaServerName: tombstone ? getServerName(tombstone.sender) : null,
        requestedTs: clock.getTime()
      };
      await insertRows(
        transaction,
        "join_queue",
        [entry],
        `ON CONFLICT (roomId) DO UPDATE
         SET requestedTs = excluded.requestedTs, status = 'pending', failureCount = 0`
      );
      transaction.markChanged("invites");
    });
  }

  return {
    getOverview: () => store.read(readOverview),

    async joinRoom(roomId) {
      await enqueueFirst(roomId);
      const result = await waitForStoredValue(
        dependencies,
        reader => readJoinResult(reader, roomId),
        JOIN_TIMEOUT_MS
      );
      if (result === "refused")
        throw new JoinRefusedError(
          `The homeserver refused to join roomId ${roomId}`
        );
      if (!result)
        throw new Error(
          `roomId ${roomId} was not joined within ${JOIN_TIMEOUT_MS} ms`
        );
    },

    async declineInvite(roomId) {
      await leaveRoom(client, roomId);
      await store.write(transaction =>
        transaction.execute(
          "UPDATE join_queue SET status = 'refused' WHERE roomId = ?",
          [roomId]
        )
      );
      await syncNow();
    },

    async getReplacementRoomId(roomId) {
      const tombstones = await store.read(readTombstones);
      return (
        tombstones.find(tombstone => tombstone.roomId === roomId)
          ?.replacementRoomId ?? null
      );
    }
  };
}
