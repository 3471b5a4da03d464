import {
  isStateEvent,
  type Membership,
  type StateEvent,
  type SyncedRoom
} from "../matrix";
import { splitIntoBatches } from "../runtime";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import { createMemberRow, isMemberEvent } from "./members";
import {
  CLASSIFIED_ROOMS_PER_STATEMENT,
  classifyBatch,
  completeClassification,
  readAccountContext,
  type Reclassification
} from "./reclassify-rooms";
import { createRoomSnapshot, readRoomSnapshots } from "./room-snapshot";
import type { ClassifiedRoom } from "./types";

/** The inviter's server can forge stripped state, so only what describes the invite is read. */
const INVITE_STATE_TYPES = [
  "m.room.create",
  "m.room.name",
  "m.room.avatar",
  "m.room.canonical_alias",
  "m.room.member"
];

function createStateRow(roomId: string, event: StateEvent) {
  return {
    roomId,
    type: event.type,
    stateKey: event.state_key,
    sender: event.sender,
    ts: event.origin_server_ts,
    content: event.content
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

function createRoomUpdate(room: SyncedRoom) {
  const { roomId, membership, summary } = room;
  const events = listStateEvents(room);
  return {
    roomId,
    row: {
      roomId,
      membership,
      joinedMemberCount: summary?.["m.joined_member_count"] ?? null,
      invitedMemberCount: summary?.["m.invited_member_count"] ?? null,
      serverUnread: room.unread_notifications?.notification_count ?? null,
      encrypted: Number(
        events.some(
          event => event.type === "m.room.encryption" && event.state_key === ""
        )
      )
    },
    // The content of an invite says whether the room is a direct chat.
    stateEvents: events.filter(
      event => membership === "invite" || !isMemberEvent(event)
    ),
    members: events
      .filter(isMemberEvent)
      .map(event => createMemberRow(roomId, event, event.origin_server_ts))
  };
}

type RoomUpdate = ReturnType<typeof createRoomUpdate>;

function affectsInvites({ row, stateEvents }: RoomUpdate): boolean {
  return (
    row.membership === "invite" ||
    stateEvents.some(event => event.type === "m.room.tombstone")
  );
}

function createNewRoomSnapshot({
  roomId,
  row,
  stateEvents,
  members
}: RoomUpdate) {
  const { joinedMemberCount, invitedMemberCount } = row;
  const memberCount =
    joinedMemberCount === null
      ? null
      : joinedMemberCount + (invitedMemberCount ?? 0);
  return createRoomSnapshot({ roomId, stateEvents, members, memberCount });
}

async function readMemberships(reader: Reader, rooms: readonly SyncedRoom[]) {
  const rows = await reader.selectRows<{
    roomId: string;
    membership: Membership;
  }>(`SELECT roomId, membership FROM rooms WHERE roomId IN ${JSON_LIST}`, [
    JSON.stringify(rooms.map(room => room.roomId))
  ]);
  return new Map(rows.map(row => [row.roomId, row.membership]));
}

/** The homeserver repeats the sender's member event with every message, which changes nothing. */
async function findRoomsWithMemberChanges(
  reader: Reader,
  updates: readonly RoomUpdate[]
): Promise<string[]> {
  const members = updates.flatMap(update => update.members);
  if (members.length === 0) return [];
  const conditions = Object.keys(members[0] ?? {}).map(
    column => `${column} IS value ->> '${column}'`
  );
  return selectValues<string>(
    reader,
    `SELECT DISTINCT value ->> 'roomId' FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM members WHERE ${conditions.join(" AND ")})`,
    [JSON.stringify(members)]
  );
}

async function findChangedRooms(
  reader: Reader,
  updates: readonly RoomUpdate[],
  storedMemberships: ReadonlyMap<string, Membership>
): Promise<Set<string>> {
  const roomIds = updates
    .filter(
      ({ roomId, row, stateEvents }) =>
        row.membership !== storedMemberships.get(roomId) ||
        row.joinedMemberCount !== null ||
        row.invitedMemberCount !== null ||
        stateEvents.length > 0
    )
    .map(update => update.roomId);
  return new Set([
    ...roomIds,
    ...(await findRoomsWithMemberChanges(reader, updates))
  ]);
}

/** The real state of a joined room replaces the stripped state of its invite. */
async function deleteInviteState(
  transaction: Transaction,
  roomIds: readonly string[]
) {
  if (roomIds.length === 0) return;
  transaction.markChanged("invites");
  for (const table of ["room_state", "members"]) {
    await transaction.execute(
      `DELETE FROM ${table} WHERE roomId IN ${JSON_LIST}`,
      [JSON.stringify(roomIds)]
    );
  }
}

async function writeUpdates(
  transaction: Transaction,
  updates: readonly RoomUpdate[]
) {
  // The homeserver omits counts that have not changed.
  await insertRows(
    transaction,
    "rooms",
    updates.map(update => update.row),
    `ON CONFLICT (roomId) DO UPDATE SET
       membership = excluded.membership,
       joinedMemberCount = coalesce(excluded.joinedMemberCount, joinedMemberCount),
       invitedMemberCount = coalesce(excluded.invitedMemberCount, invitedMemberCount),
       serverUnread = coalesce(excluded.serverUnread, serverUnread),
       encrypted = max(excluded.encrypted, encrypted)`
  );
  await upsertRows(
    transaction,
    "members",
    ["roomId", "userId"],
    updates.flatMap(update => update.members)
  );
  await upsertRows(
    transaction,
    "room_state",
    ["roomId", "type", "stateKey"],
    updates.flatMap(({ roomId, stateEvents }) =>
      stateEvents.map(event => createStateRow(roomId, event))
    )
  );
  if (updates.some(affectsInvites)) transaction.markChanged("invites");
}

/** Stores each room's membership, counts and state. Classifies the rooms in which one of them changed. */
export async function saveRooms(
  transaction: Transaction,
  rooms: readonly SyncedRoom[]
): Promise<Reclassification | null> {
  const updates = rooms.map(createRoomUpdate);
  const memberships = await readMemberships(transaction, rooms);
  const knownUpdates = updates.filter(({ roomId }) => memberships.has(roomId));
  const changedRoomIds = await findChangedRooms(
    transaction,
    knownUpdates,
    memberships
  );
  // Read first, so that the rooms are classified while SQLite stores their state.
  const account =
    knownUpdates.length < updates.length || changedRoomIds.size > 0
      ? await readAccountContext(transaction)
      : null;

  await deleteInviteState(
    transaction,
    [...memberships.keys()].filter(
      roomId => memberships.get(roomId) === "invite"
    )
  );
  if (!account) {
    await writeUpdates(transaction, updates);
    return null;
  }

  const classifiedRooms: ClassifiedRoom[] = [];
  for (const batch of splitIntoBatches(
    updates,
    CLASSIFIED_ROOMS_PER_STATEMENT
  )) {
    await writeUpdates(transaction, batch);
    const snapshots = [
      ...batch
        .filter(({ roomId }) => !memberships.has(roomId))
        .map(createNewRoomSnapshot),
      ...(await readRoomSnapshots(
        transaction,
        batch
          .map(update => update.roomId)
          .filter(roomId => changedRoomIds.has(roomId))
      ))
    ];
    classifiedRooms.push(
      ...(await classifyBatch(transaction, account, snapshots))
    );
  }
  return completeClassification(transaction, classifiedRooms);
}
