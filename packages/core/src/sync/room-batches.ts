import {
  parsePortal,
  readPortalPhoneDigits,
  readTrustedBotIds
} from "../bridges";
import {
  peekAccountData,
  peekLastEventTs,
  peekStateEvent,
  readObject,
  readString,
  type Membership,
  type SyncResponse
} from "../matrix";
import { splitIntoBatches, type Clock } from "../runtime";
import type { Store } from "../storage";
import {
  FLAG_TAGS,
  partitionRooms,
  PREFERENCES_EVENT_TYPE,
  type GroupableRoom
} from "../threads";

/** The first inbox page, and a margin for hidden rooms. */
const FIRST_BATCH_THREAD_COUNT = 35;
/** Short enough not to hold up the screens' reads. */
export const THREADS_PER_BATCH = 175;
const PEEKED_ROOMS_PER_TASK = 500;

/** A room of a sync response before `parseSyncedRoom`. */
export interface UnparsedRoom {
  roomId: string;
  membership: Membership;
  data: unknown;
}

/** What will probably be derived from a room. It decides the order of storing, never a merge. */
interface PredictedRoom extends UnparsedRoom, GroupableRoom {
  /** The inbox section: 1 if pinned, -1 if archived, otherwise 0. */
  priority: number;
  lastEventTs: number;
}

function listRooms({ rooms }: SyncResponse): UnparsedRoom[] {
  return (["leave", "invite", "join"] as const).flatMap(membership =>
    Object.entries(rooms[membership]).map(([roomId, data]) => ({
      roomId,
      membership,
      data
    }))
  );
}

function predictPhoneDigits(
  data: unknown,
  trustedBotIds: ReadonlySet<string>
): string | null {
  const portalEvent = peekStateEvent(data, "m.bridge");
  const portal = portalEvent && parsePortal(portalEvent, trustedBotIds);
  if (portal?.roomType !== "dm") return null;
  const topicEvent = peekStateEvent(data, "m.room.topic");
  return readPortalPhoneDigits(portal, topicEvent) ?? null;
}

function predictPriority(data: unknown): number {
  const tags = readObject(peekAccountData(data, "m.tag"), "tags") ?? {};
  if (FLAG_TAGS.pinned in tags) return 1;
  return FLAG_TAGS.archived in tags ? -1 : 0;
}

function predictRoom(
  { roomId, membership, data }: UnparsedRoom,
  trustedBotIds: ReadonlySet<string>
): PredictedRoom {
  const preferences = peekAccountData(data, PREFERENCES_EVENT_TYPE);
  return {
    roomId,
    membership,
    data,
    mergeGroupId: readString(preferences, "mergeGroupId"),
    contactKey: null,
    normalizedPhone: predictPhoneDigits(data, trustedBotIds),
    separatedRoomIds: [],
    priority: predictPriority(data),
    lastEventTs: peekLastEventTs(data)
  };
}

function predictThread(rooms: PredictedRoom[]) {
  return {
    rooms,
    priority: Math.max(...rooms.map(room => room.priority)),
    lastEventTs: Math.max(...rooms.map(room => room.lastEventTs))
  };
}

/**
 * The first two batches are the top of the inbox. The others stay in the order of
 * their room IDs, so that each changes a narrow range of the indexes.
 */
function splitThreads(groups: PredictedRoom[][]): UnparsedRoom[][] {
  const threads = groups.map(predictThread);
  const topThreads = [...threads]
    .sort(
      (first, second) =>
        second.priority - first.priority ||
        second.lastEventTs - first.lastEventTs
    )
    .slice(0, FIRST_BATCH_THREAD_COUNT + THREADS_PER_BATCH);
  const orderedThreads = [...new Set([...topThreads, ...threads])];
  return [
    orderedThreads.slice(0, FIRST_BATCH_THREAD_COUNT),
    ...splitIntoBatches(
      orderedThreads.slice(FIRST_BATCH_THREAD_COUNT),
      THREADS_PER_BATCH
    )
  ].map(batch => batch.flatMap(thread => thread.rooms));
}

/**
 * Splits the rooms into one batch per transaction. A person's rooms share a batch, so
 * that a thread is complete when it appears. A response without rooms has one empty batch.
 */
export async function planRoomBatches(
  response: SyncResponse,
  { store, clock }: { store: Store; clock: Clock }
): Promise<UnparsedRoom[][]> {
  const rooms = listRooms(response);
  if (rooms.length <= FIRST_BATCH_THREAD_COUNT) return [rooms];

  const trustedBotIds = await store.read(readTrustedBotIds);
  const predictedRooms: PredictedRoom[] = [];
  for (const batch of splitIntoBatches(rooms, PEEKED_ROOMS_PER_TASK)) {
    if (predictedRooms.length > 0) await clock.waitFor(0);
    predictedRooms.push(...batch.map(room => predictRoom(room, trustedBotIds)));
  }
  return splitThreads(partitionRooms(predictedRooms));
}
