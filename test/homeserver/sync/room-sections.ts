import { serializeEvent } from "../rooms/events";
import { isMemberEvent, type Room, type StoredEvent } from "../store/room";
import { formatToken } from "../store/stream";
import type { SyncContext } from "./context";
import { buildEphemeralEvents } from "./ephemeral";
import { countNotifications } from "./notifications";
import { computeRoomDelta, findHeroIds, type RoomDelta } from "./room-delta";
import type { InvitedRoom, JoinedRoom, LeftRoom } from "./types";

const strippedStateTypes = [
  "m.room.avatar",
  "m.room.canonical_alias",
  "m.room.create",
  "m.room.encryption",
  "m.room.join_rules",
  "m.room.name",
  "m.room.topic"
];

function serializeDelta(
  { requester }: SyncContext,
  delta: RoomDelta
): LeftRoom {
  const serializeForRequester = (stored: StoredEvent) => ({
    ...serializeEvent(stored, requester),
    room_id: undefined
  });
  return {
    timeline: {
      events: delta.timeline.map(serializeForRequester),
      limited: delta.isLimited,
      prev_batch: formatToken(delta.startPosition)
    },
    state: { events: delta.state.map(serializeForRequester) }
  };
}

/** Synapse fills the summary only with lazy loading, and only when the members may have changed. */
function buildSummary(
  { filter, requester, since }: SyncContext,
  room: Room,
  delta: RoomDelta
): JoinedRoom["summary"] {
  const mayHaveChanged =
    since === 0 ||
    delta.timeline.some(isMemberEvent) ||
    (delta.isLimited && delta.state.some(isMemberEvent));
  if (!filter.room.state.lazy_load_members || !mayHaveChanged) return {};
  return {
    "m.joined_member_count": room.getMemberIds("join").length,
    "m.invited_member_count": room.getMemberIds("invite").length,
    "m.heroes": findHeroIds(room, requester.user.userId)
  };
}

export function buildJoinedRoom(
  context: SyncContext,
  room: Room
): JoinedRoom | undefined {
  const { user } = context.requester;
  if (room.getMembership(user.userId) !== "join") return undefined;

  const wasJoined = room.getMembership(user.userId, context.since) === "join";
  const delta = computeRoomDelta(context, room, {
    knownPosition: wasJoined ? context.since : 0,
    endPosition: context.store.stream.position
  });
  const ephemeral = buildEphemeralEvents(context, room);
  const accountData = user.accountData.getEventsSince(
    context.since,
    room.roomId
  );
  if (
    [delta.timeline, delta.state, ephemeral, accountData].every(
      events => events.length === 0
    )
  )
    return undefined;

  return {
    ...serializeDelta(context, delta),
    ephemeral: { events: ephemeral },
    account_data: { events: accountData },
    summary: buildSummary(context, room, delta),
    unread_notifications: {
      notification_count: countNotifications(room, user),
      highlight_count: 0
    }
  };
}

export function buildInvitedRoom(
  { requester, since }: SyncContext,
  room: Room
): InvitedRoom | undefined {
  const invite = room.findMemberEvent(requester.user.userId);
  if (invite?.event.content.membership !== "invite" || invite.position <= since)
    return undefined;

  const inviter = room.findMemberEvent(invite.event.sender, invite.position);
  const state = room
    .getState(invite.position)
    .filter(
      stored =>
        stored === inviter || strippedStateTypes.includes(stored.event.type)
    );
  const events = [...state, invite].map(
    ({ event: { type, state_key, sender, content } }) => ({
      type,
      state_key,
      sender,
      content
    })
  );
  return { invite_state: { events } };
}

export function buildLeftRoom(
  context: SyncContext,
  room: Room
): LeftRoom | undefined {
  const { filter, since } = context;
  const { userId } = context.requester.user;
  const leave = room.findMemberEvent(userId);
  if (leave?.event.content.membership !== "leave" || leave.position <= since)
    return undefined;
  // An initial sync omits the rooms that the user left, but not those they were kicked from.
  if (
    since === 0 &&
    leave.event.sender === userId &&
    !filter.room.include_leave
  )
    return undefined;

  return serializeDelta(
    context,
    computeRoomDelta(context, room, {
      knownPosition: since,
      endPosition: leave.position
    })
  );
}
