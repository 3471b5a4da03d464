import { PORTAL_EVENT_TYPES, removeBridgeSuffix } from "../bridges";
import {
  parseContent,
  readString,
  readStringList,
  type StateEvent
} from "../matrix";
import { groupByKey, removeDuplicates } from "../runtime";
import { JSON_LIST, type Reader } from "../storage";
import type { Member, RoomSnapshot } from "./types";

const SNAPSHOT_STATE_TYPES = [
  "m.room.create",
  "m.room.name",
  "m.room.avatar",
  "m.room.topic",
  "m.room.canonical_alias",
  "m.room.power_levels",
  "io.element.functional_members"
] as const;

const SNAPSHOT_EVENT_TYPES = [...SNAPSHOT_STATE_TYPES, ...PORTAL_EVENT_TYPES];
const SNAPSHOT_MEMBERSHIPS = ["join", "invite", "unknown"];

const MAX_NAMES_IN_TITLE = 4;

type StateRow = Omit<StateEvent, "content"> & {
  roomId: string;
  content: string;
};

export async function readRoomSnapshots(
  reader: Reader,
  roomIds: readonly string[]
): Promise<RoomSnapshot[]> {
  if (roomIds.length === 0) return [];
  const roomIdList = JSON.stringify(roomIds);
  const rooms = await reader.selectRows<
    Pick<RoomSnapshot, "roomId" | "memberCount">
  >(
    `SELECT roomId, joinedMemberCount + coalesce(invitedMemberCount, 0) AS memberCount
     FROM rooms WHERE roomId IN ${JSON_LIST}`,
    [roomIdList]
  );
  const stateRows = await reader.selectRows<StateRow>(
    `SELECT roomId, type, stateKey AS state_key, sender, ts AS origin_server_ts, content
     FROM room_state WHERE roomId IN ${JSON_LIST} AND type IN ${JSON_LIST}`,
    [roomIdList, JSON.stringify(SNAPSHOT_EVENT_TYPES)]
  );
  const members = await reader.selectRows<Member & { roomId: string }>(
    `SELECT roomId, userId, membership, displayName, avatarUrl FROM members
     WHERE roomId IN ${JSON_LIST} AND membership IN ${JSON_LIST}`,
    [roomIdList, JSON.stringify(SNAPSHOT_MEMBERSHIPS)]
  );

  const stateRowsByRoom = groupByKey(stateRows, row => row.roomId);
  const membersByRoom = groupByKey(members, member => member.roomId);
  return rooms.map(room => ({
    ...room,
    stateEvents: (stateRowsByRoom.get(room.roomId) ?? []).map(row => ({
      ...row,
      content: parseContent(row.content)
    })),
    members: membersByRoom.get(room.roomId) ?? []
  }));
}

/** Stands in for `readRoomSnapshots` if `room` lists every state change since the room was first stored. */
export function createRoomSnapshot(room: RoomSnapshot): RoomSnapshot {
  const stateEvents = removeDuplicates(
    room.stateEvents.filter(event => SNAPSHOT_EVENT_TYPES.includes(event.type)),
    event => `${event.type} ${event.state_key}`
  );
  const members = removeDuplicates(room.members, member => member.userId)
    .filter(member => SNAPSHOT_MEMBERSHIPS.includes(member.membership))
    .sort((first, second) => (first.userId < second.userId ? -1 : 1));
  return { ...room, stateEvents, members };
}

export function findStateEvent(
  room: RoomSnapshot,
  type: (typeof SNAPSHOT_STATE_TYPES)[number]
): StateEvent | undefined {
  return room.stateEvents.find(
    event => event.type === type && event.state_key === ""
  );
}

export function getRoomName(room: RoomSnapshot): string | null {
  return (
    readString(findStateEvent(room, "m.room.name")?.content, "name") ??
    readString(findStateEvent(room, "m.room.canonical_alias")?.content, "alias")
  );
}

export function getRoomAvatarUrl(room: RoomSnapshot): string | null {
  return readString(findStateEvent(room, "m.room.avatar")?.content, "url");
}

export function getCreatedTs(room: RoomSnapshot): number {
  return findStateEvent(room, "m.room.create")?.origin_server_ts ?? 0;
}

/** The members that a trusted bot has declared not to be people in the conversation. */
export function listServiceMemberIds(
  room: RoomSnapshot,
  trustedBotIds: ReadonlySet<string>
): string[] {
  const event = findStateEvent(room, "io.element.functional_members");
  return event && trustedBotIds.has(event.sender)
    ? readStringList(event.content, "service_members")
    : [];
}

/** The title of an unnamed room. */
export function joinMemberNames(members: readonly Member[]): string {
  return members
    .slice(0, MAX_NAMES_IN_TITLE)
    .map(member => removeBridgeSuffix(member.displayName ?? member.userId))
    .join(", ");
}
