import { ROOM_BRIDGE_STATE_SQL } from "../bridges";
import { findMaxBy, groupByKey } from "../runtime";
import {
  JSON_LIST,
  selectWideRows,
  type ColumnExpressions,
  type Reader
} from "../storage";
import { NICKNAME_SQL } from "./preference-record";
import { findLastInboundRoom, selectReplyNetwork } from "./reply-network";
import type { Thread, ThreadKind, ThreadRoom } from "./types";

export type ThreadSummary = Omit<Thread, "firstUnreadKey" | "flags">;

export interface ThreadRoomRow extends Omit<ThreadRoom, "encrypted"> {
  threadId: string;
  kind: ThreadKind;
  avatarUrl: string | null;
  nickname: string | null;
  addressBookName: string | null;
  photoUri: string | null;
  encrypted: number;
  unread: number;
  pinnedTs: number | null;
  draft: string | null;
}

/** A JSON array of the IDs of the rooms of the current row of `threads`. */
export const ROOM_ID_LIST_SQL =
  "(SELECT json_group_array(roomId) FROM rooms WHERE threadId = threads.id)";

export function parseRoomIdList(json: string): string[] {
  return JSON.parse(json) as string[];
}

const THREAD_ROOM_COLUMNS: ColumnExpressions<ThreadRoomRow> = {
  roomId: "roomId",
  threadId: "threadId",
  kind: "kind",
  network: "network",
  displayName: "displayName",
  avatarUrl: "avatarUrl",
  botUserId: "botUserId",
  encrypted: "encrypted",
  lastEventTs: "lastEventTs",
  lastInboundTs: "lastInboundTs",
  unread: "unread",
  pinnedTs: "pinnedTs",
  draft: "drafts.text",
  nickname: NICKNAME_SQL,
  addressBookName: "addressBookName",
  photoUri: "photoUri",
  handle: "iif(botUserId IS NULL, peerUserId, normalizedPhone)",
  bridgeState: `iif(membership = 'join', ${ROOM_BRIDGE_STATE_SQL}, 'error')`
};

/** The rooms of the given threads. A room that the user has left counts as disconnected. */
export function readThreadRooms(
  reader: Reader,
  threadIds: readonly string[]
): Promise<ThreadRoomRow[]> {
  return selectWideRows(
    reader,
    THREAD_ROOM_COLUMNS,
    `FROM rooms LEFT JOIN identities USING (roomId) LEFT JOIN drafts USING (roomId)
       LEFT JOIN room_preferences USING (roomId)
     WHERE threadId IN (SELECT threadId FROM rooms WHERE roomId IN ${JSON_LIST})
     ORDER BY threadId, roomId`,
    [JSON.stringify(threadIds)]
  );
}

/** Prefers "Ana Keller" to "Ana", and either to a phone number. */
function countLetters(name: string): number {
  return name.match(/\p{L}/gu)?.length ?? 0;
}

/** Null if `rows`, the rooms of one thread, is empty. */
export function assembleThread(
  rows: readonly ThreadRoomRow[]
): ThreadSummary | null {
  const titleRoom = findMaxBy(rows, row => countLetters(row.displayName));
  if (!titleRoom) return null;

  // The pin is on a room, so that it follows a change between SMS and RCS.
  const pinnedNetwork = findMaxBy(rows, row => row.pinnedTs)?.network ?? null;
  const replyRoute = selectReplyNetwork(rows, pinnedNetwork);
  const rooms = rows
    .map(
      ({
        threadId,
        kind,
        avatarUrl,
        nickname,
        addressBookName,
        photoUri,
        unread,
        pinnedTs,
        draft,
        ...room
      }) => ({
        ...room,
        encrypted: Boolean(room.encrypted)
      })
    )
    .sort((first, second) => second.lastEventTs - first.lastEventTs);

  return {
    id: titleRoom.threadId,
    kind: titleRoom.kind,
    title:
      rows.find(row => row.nickname)?.nickname ??
      rows.find(row => row.addressBookName)?.addressBookName ??
      titleRoom.displayName,
    photoUri: rows.find(row => row.photoUri)?.photoUri ?? null,
    avatarUrl:
      titleRoom.avatarUrl ?? rows.find(row => row.avatarUrl)?.avatarUrl ?? null,
    networks: [
      ...new Set([replyRoute.network, ...rooms.map(room => room.network)])
    ],
    unread: rows.reduce((total, row) => total + row.unread, 0),
    lastActivityTs: Math.max(...rows.map(row => row.lastEventTs)),
    pinnedNetwork,
    lastInboundNetwork: findLastInboundRoom(rows)?.network ?? null,
    rooms,
    replyRoute
  };
}

/** In the order of their IDs. */
export async function readThreadSummaries(
  reader: Reader,
  threadIds: readonly string[]
): Promise<ThreadSummary[]> {
  const rows = await readThreadRooms(reader, threadIds);
  return [...groupByKey(rows, row => row.threadId).values()].flatMap(
    threadRows => assembleThread(threadRows) ?? []
  );
}
