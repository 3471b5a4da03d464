import { removeBridgeSuffix } from "../bridges";
import {
  isStateEvent,
  readObject,
  readString,
  type RoomEvent
} from "../matrix";
import {
  insertRows,
  JSON_LIST,
  type Reader,
  type Transaction
} from "../storage";
import type { MembershipChange, TimelineEvent } from "./types";

/** Bounds a page of a room in which many people join and few write. */
const MAX_CHANGES_PER_PAGE = 500;

function getAction({
  content,
  sender,
  state_key,
  unsigned
}: RoomEvent): MembershipChange["action"] | null {
  const previousMembership = readObject(unsigned, "prev_content")?.membership;
  // An unchanged membership is a new name or avatar.
  if (content.membership === previousMembership) return null;
  switch (content.membership) {
    case "join":
      return "joined";
    case "invite":
      return content["fi.mau.will_auto_accept"] ? null : "invited";
    case "ban":
      return "removed";
    case "leave":
      if (previousMembership !== "join") return null;
      return sender === state_key ? "left" : "removed";
    default:
      return null;
  }
}

export function saveMembershipChanges(
  transaction: Transaction,
  events: readonly TimelineEvent[]
): Promise<void> {
  const rows = events.flatMap(({ roomId, position, ts, event }) => {
    if (event.type !== "m.room.member" || !isStateEvent(event)) return [];
    const action = getAction(event);
    const displayName =
      readString(event.content, "displayname") ??
      readString(readObject(event.unsigned, "prev_content"), "displayname");
    const { event_id: eventId, state_key: userId } = event;
    return action
      ? [{ eventId, roomId, position, ts, action, userId, displayName }]
      : [];
  });
  return insertRows(transaction, "membership_changes", rows);
}

/**
 * The changes in the groups among `roomIds` from `fromTs` to before `toTs`, newest
 * first. Those before a group's first message only describe how it was set up.
 */
export async function readMembershipChanges(
  reader: Reader,
  roomIds: readonly string[],
  { fromTs, toTs }: { fromTs: number; toTs: number }
): Promise<MembershipChange[]> {
  const rows = await reader.selectRows<MembershipChange>(
    `SELECT eventId, ts, action,
       iif(userId = (SELECT userId FROM account), NULL, coalesce(changes.displayName, userId)) AS memberName
     FROM rooms CROSS JOIN membership_changes AS changes USING (roomId)
     WHERE roomId IN ${JSON_LIST} AND rooms.kind = 'group' AND ts >= ? AND ts < ?
       AND userId IS NOT botUserId AND userId NOT IN (SELECT userId FROM own_ghosts)
       AND position > (SELECT position FROM events WHERE roomId = rooms.roomId AND events.kind IS NOT NULL
                       ORDER BY ts LIMIT 1)
     ORDER BY ts DESC, position DESC LIMIT ${MAX_CHANGES_PER_PAGE}`,
    [JSON.stringify(roomIds), fromTs, toTs]
  );
  return rows.map(row => ({
    ...row,
    memberName: row.memberName && removeBridgeSuffix(row.memberName)
  }));
}
