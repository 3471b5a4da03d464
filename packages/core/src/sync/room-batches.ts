import {
  parsePortal,
  readPortalPhoneDigits,
  readTrustedBotIds
} from "../bridges";
import {
  peekLastEventTs,
  peekStateEvent,
  type Membership,
  type SyncResponse
} from "../matrix";
import { groupByKey, splitIntoBatches, type Clock } from "../runtime";
import type { Store } from "../storage";

/** The first inbox page, and a margin for hidden and archived rooms. */
const FIRST_BATCH_THREAD_COUNT = 35;
/** Short enough not to hold up the screens' reads. */
const ROOMS_PER_BATCH = 100;
const PEEKED_ROOMS_PER_TASK = 500;

/** A room of a sync response before `parseSyncedRoom`. */
export interface UnparsedRoom {
  roomId: string;
  membership: Membership;
  data: unknown;
}

function listRoomsByRecency({ rooms }: SyncResponse): UnparsedRoom[] {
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

/** Equal for rooms that will probably share a thread. It decides their order, never a merge. */
function predictThreadKey(
  { roomId, data }: UnparsedRoom,
  trustedBotIds: ReadonlySet<string>
): string {
  const portalEvent = peekStateEvent(data, "m.bridge");
  const portal = portalEvent && parsePortal(portalEvent, trustedBotIds);
  if (portal?.roomType !== "dm") return roomId;
  const topicEvent = peekStateEvent(data, "m.room.topic");
  return readPortalPhoneDigits(portal, topicEvent) ?? roomId;
}

/**
 * Splits the rooms into one batch per transaction, from the most recent. A person's
 * older rooms follow their latest one, so that a thread is complete when it appears.
 * A response without rooms has one empty batch.
 */
export async function planRoomBatches(
  response: SyncResponse,
  { store, clock }: { store: Store; clock: Clock }
): Promise<UnparsedRoom[][]> {
  const rooms = listRoomsByRecency(response);
  if (rooms.length <= FIRST_BATCH_THREAD_COUNT) return [rooms];

  const trustedBotIds = await store.read(readTrustedBotIds);
  const threadKeys = new Map<UnparsedRoom, string>();
  for (const batch of splitIntoBatches(rooms, PEEKED_ROOMS_PER_TASK)) {
    await clock.waitFor(0);
    for (const room of batch)
      threadKeys.set(room, predictThreadKey(room, trustedBotIds));
  }
  const threads = [...groupByKey(rooms, room => threadKeys.get(room)).values()];
  return [
    threads.slice(0, FIRST_BATCH_THREAD_COUNT).flat(),
    ...splitIntoBatches(
      threads.slice(FIRST_BATCH_THREAD_COUNT).flat(),
      ROOMS_PER_BATCH
    )
  ];
}
