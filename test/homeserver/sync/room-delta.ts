import { isMemberEvent, type Room, type StoredEvent } from "../store/room";
import type { SyncContext } from "./context";
import { filterEvents } from "./filter";

const MAX_TIMELINE_LIMIT = 100;
const MAX_HERO_COUNT = 5;

export interface RoomDelta {
  timeline: StoredEvent[];
  /** The position just before the timeline. */
  startPosition: number;
  isLimited: boolean;
  state: StoredEvent[];
}

/** Returns undefined for a named room, which needs no heroes. */
export function findHeroIds(room: Room, userId: string): string[] | undefined {
  if (room.getStateContent("m.room.name").name) return undefined;
  const getOtherIds = (membership: string) =>
    room.getMemberIds(membership).filter(memberId => memberId !== userId);
  const presentIds = [...getOtherIds("join"), ...getOtherIds("invite")];
  return (presentIds.length > 0 ? presentIds : getOtherIds("leave")).slice(
    0,
    MAX_HERO_COUNT
  );
}

/** The client knows the room up to `knownPosition`, which is 0 if the room is new to it. */
interface SyncRange {
  knownPosition: number;
  endPosition: number;
}

function selectState(
  context: SyncContext,
  room: Room,
  timeline: StoredEvent[],
  { knownPosition, endPosition }: SyncRange
): StoredEvent[] {
  const { userId } = context.requester.user;
  const filter = context.filter.room.state;
  // Synapse takes the state after the first event, so the state which that event replaces is omitted.
  const [firstEvent] = timeline;
  const state = filterEvents(
    room.getState(firstEvent?.position ?? endPosition),
    filter
  ).filter(stored => stored !== firstEvent);
  const hasChanged = ({ position }: StoredEvent) => position > knownPosition;
  if (!filter.lazy_load_members) return state.filter(hasChanged);

  const senderIds = timeline.map(({ event }) => event.sender);
  if (knownPosition === 0) {
    const memberIds = [
      userId,
      ...senderIds,
      ...(findHeroIds(room, userId) ?? [])
    ];
    return state.filter(
      stored => !isMemberEvent(stored) || isMemberEventOf(stored, memberIds)
    );
  }
  const isNeeded = ({ event }: StoredEvent) =>
    filter.include_redundant_members ||
    !context.sentMemberEventIds.has(event.event_id);
  return state.filter(
    stored =>
      hasChanged(stored) ||
      (isMemberEventOf(stored, senderIds) && isNeeded(stored))
  );
}

function isMemberEventOf(stored: StoredEvent, userIds: string[]): boolean {
  return (
    isMemberEvent(stored) &&
    userIds.some(userId => userId === stored.event.state_key)
  );
}

export function computeRoomDelta(
  context: SyncContext,
  room: Room,
  range: SyncRange
): RoomDelta {
  const filter = context.filter.room.timeline;
  const { knownPosition, endPosition } = range;
  const newEvents = room.getEventsBetween(knownPosition, endPosition);
  if (newEvents.length === 0)
    return {
      timeline: [],
      state: [],
      startPosition: endPosition,
      isLimited: false
    };

  const events = filterEvents(newEvents, filter);
  const omittedCount = Math.max(
    0,
    events.length - Math.min(filter.limit, MAX_TIMELINE_LIMIT)
  );
  const timeline = events.slice(omittedCount);
  const startPosition = timeline[0] ? timeline[0].position - 1 : endPosition;
  const state = selectState(context, room, timeline, range);
  for (const { event } of [...state, ...timeline].filter(isMemberEvent)) {
    context.sentMemberEventIds.add(event.event_id);
  }
  // Synapse marks a newly joined room as limited even if the timeline is complete.
  const isNewlyJoined = context.since > 0 && knownPosition === 0;
  return {
    timeline,
    state,
    startPosition,
    isLimited: omittedCount > 0 || isNewlyJoined
  };
}
