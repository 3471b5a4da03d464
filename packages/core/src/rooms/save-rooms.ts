import {
  isStateEvent,
  readString,
  type StateEvent,
  type SyncedRoom
} from "../matrix";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  upsertRows,
  type SqlRow,
  type Transaction
} from "../storage";

/** The inviter's server can forge stripped state, so only what describes the invite is read. */
const INVITE_STATE_TYPES = [
  "m.room.create",
  "m.room.name",
  "m.room.avatar",
  "m.room.canonical_alias",
  "m.room.member"
];

function createMemberRow(
  roomId: string,
  { state_key, sender, content }: StateEvent
) {
  return {
    roomId,
    userId: state_key,
    membership: readString(content, "membership") ?? "leave",
    sender,
    displayName: readString(content, "displayname"),
    avatarUrl: readString(content, "avatar_url")
  };
}

function createStateRow(roomId: string, event: StateEvent) {
  return {
    roomId,
    type: event.type,
    stateKey: event.state_key,
    sender: event.sender,
    ts: event.origin_server_ts,
    content: JSON.stringify(event.content)
  };
}

/** In the order of application: `state` describes the start of the timeline. */
export function listStateEvents(room: SyncedRoom): StateEvent[] {
  return [
    ...room.invite_state.filter(event =>
      INVITE_STATE_TYPES.includes(event.type)
    ),
    ...room.state,
    ...room.timeline.events.filter(isStateEvent)
  ];
}

/** The real state of a joined room replaces the stripped state of its invite. */
async function deleteInviteState(
  transaction: Transaction,
  rooms: readonly SyncedRoom[]
) {
  const roomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM rooms WHERE roomId IN ${JSON_LIST} AND membership = 'invite'`,
    [JSON.stringify(rooms.map(room => room.roomId))]
  );
  if (roomIds.length === 0) return;
  transaction.markChanged("invites");
  for (const table of ["room_state", "members"]) {
    await transaction.execute(
      `DELETE FROM ${table} WHERE roomId IN ${JSON_LIST}`,
      [JSON.stringify(roomIds)]
    );
  }
}

/** Stores each room's membership, counts and current state. */
export async function saveRooms(
  transaction: Transaction,
  rooms: readonly SyncedRoom[]
): Promise<void> {
  const roomRows: SqlRow[] = [];
  const stateRows: SqlRow[] = [];
  const memberRows: SqlRow[] = [];
  for (const room of rooms) {
    const stateEvents = listStateEvents(room);
    const isInvite = room.membership === "invite";
    for (const event of stateEvents) {
      const isMember = event.type === "m.room.member";
      if (isMember) memberRows.push(createMemberRow(room.roomId, event));
      // The content of an invite says whether the room is a direct chat.
      if (!isMember || isInvite)
        stateRows.push(createStateRow(room.roomId, event));
      if (isInvite || event.type === "m.room.tombstone")
        transaction.markChanged("invites");
    }
    roomRows.push({
      roomId: room.roomId,
      membership: room.membership,
      joinedMemberCount: room.summary?.["m.joined_member_count"] ?? null,
      invitedMemberCount: room.summary?.["m.invited_member_count"] ?? null,
      serverUnread: room.unread_notifications?.notification_count ?? null,
      encrypted: Number(
        stateEvents.some(
          event => event.type === "m.room.encryption" && event.state_key === ""
        )
      )
    });
  }

  await deleteInviteState(transaction, rooms);
  // The homeserver omits counts that have not changed.
  await insertRows(
    transaction,
    "rooms",
    roomRows,
    `ON CONFLICT (roomId) DO UPDATE SET
       membership = excluded.membership,
       joinedMemberCount = coalesce(excluded.joinedMemberCount, joinedMemberCount),
       invitedMemberCount = coalesce(excluded.invitedMemberCount, invitedMemberCount),
       serverUnread = coalesce(excluded.serverUnread, serverUnread),
       encrypted = max(excluded.encrypted, encrypted)`
  );
  await upsertRows(
    transaction,
    "room_state",
    ["roomId", "type", "stateKey"],
    stateRows
  );
  await upsertRows(transaction, "members", ["roomId", "userId"], memberRows);
}

/** Stores the names of past senders. History never changes the current state. */
export function saveHistoricMembers(
  transaction: Transaction,
  roomId: string,
  stateEvents: readonly StateEvent[]
): Promise<void> {
  const rows = stateEvents
    .filter(event => event.type === "m.room.member")
    .map(event => ({
      ...createMemberRow(roomId, event),
      membership: "unknown"
    }));
  return insertRows(transaction, "members", rows);
}

/** Adds the members that sync has not reported. What sync has reported may be newer, so it stays. */
export function saveFetchedMembers(
  transaction: Transaction,
  roomId: string,
  memberEvents: readonly StateEvent[]
): Promise<void> {
  return insertRows(
    transaction,
    "members",
    memberEvents.map(event => createMemberRow(roomId, event)),
    `ON CONFLICT (roomId, userId) DO UPDATE
     SET membership = excluded.membership, displayName = excluded.displayName, avatarUrl = excluded.avatarUrl
     WHERE membership = 'unknown'`
  );
}
