import {
  createLogger,
  groupByKey,
  splitIntoBatches,
  systemClock
} from "@sheaf/core/runtime";
import {
  createSearchIndexService,
  createSearchService,
  type Embedder,
  type SearchService
} from "@sheaf/core/search";
import type { Store } from "@sheaf/core/storage";
import {
  createPortalSection,
  type SyntheticAccount
} from "../support/synthetic-account";

const FIRST_MESSAGE_TS = Date.UTC(2024, 0, 1);
const MESSAGE_INTERVAL_MS = 60_000;
const MESSAGES_PER_SYNC = 20_000;

const logger = createLogger(entry => console.error(entry), systemClock);

export const formatRoomId = (roomIndex: number) => `!${roomIndex}:example.org`;
export const formatEventId = (textIndex: number) => `$${textIndex}`;

/** Stores `texts` as messages, oldest first, which go to `roomCount` rooms on two networks in turn. */
export async function syncTexts(
  account: SyntheticAccount,
  texts: readonly string[],
  roomCount: number
): Promise<void> {
  for (const entries of splitIntoBatches(
    [...texts.entries()],
    MESSAGES_PER_SYNC
  )) {
    const entriesByRoom = groupByKey(entries, ([index]) => index % roomCount);
    const rooms = [...entriesByRoom].map(([roomIndex, roomEntries]) => {
      const roomId = formatRoomId(roomIndex);
      const network = roomIndex % 2 === 0 ? "signal" : "telegram";
      const remoteId = String(roomIndex);
      const events = roomEntries.map(([index, body]) => ({
        type: "m.room.message",
        event_id: formatEventId(index),
        sender: `@${network}_${remoteId}:example.org`,
        origin_server_ts: FIRST_MESSAGE_TS + index * MESSAGE_INTERVAL_MS,
        content: { msgtype: "m.text", body }
      }));
      const section = createPortalSection({
        roomId,
        network,
        remoteId,
        name: `Person ${remoteId}`
      });
      return [roomId, { ...section, timeline: { events } }] as const;
    });
    await account.syncRooms(Object.fromEntries(rooms));
  }
}

export function indexStore(store: Store, embedder: Embedder): Promise<void> {
  const { signal } = new AbortController();
  return createSearchIndexService({
    store,
    embedder,
    logger,
    signal,
    clock: systemClock,
    historyDownload: {
      countIncompleteRooms: async () => 0,
      hasNextPage: async () => false,
      setMeteredAllowed: () => {}
    }
  }).indexStoredMessages(signal);
}

export function createStoreSearch(
  store: Store,
  embedder: Embedder
): SearchService {
  return createSearchService({ store, embedder, logger });
}
