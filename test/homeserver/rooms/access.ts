import { z } from "zod";
import { ForbiddenError } from "../errors";
import type { Store } from "../store";
import type { NewEvent, Room } from "../store/room";

const levelsSchema = z.record(z.string(), z.number()).default({});

export const powerLevelsSchema = z.object({
  users: levelsSchema,
  users_default: z.number().default(0),
  events: levelsSchema,
  events_default: z.number().default(0),
  state_default: z.number().default(50),
  invite: z.number().default(0),
  kick: z.number().default(50),
  redact: z.number().default(50)
});

const createContentSchema = z.object({
  additional_creators: z.array(z.string()).default([])
});

function getPowerLevels(room: Room) {
  return powerLevelsSchema.parse(room.getStateContent("m.room.power_levels"));
}

function isCreator(room: Room, userId: string): boolean {
  const createEvent = room.findState("m.room.create")?.event;
  return (
    createEvent?.sender === userId ||
    createContentSchema
      .parse(createEvent?.content)
      .additional_creators.includes(userId)
  );
}

function assertPowerLevel(
  room: Room,
  userId: string,
  requiredLevel: number
): void {
  const powerLevels = getPowerLevels(room);
  const level = powerLevels.users[userId] ?? powerLevels.users_default;
  if (level < requiredLevel && !isCreator(room, userId)) {
    throw new ForbiddenError(
      `${userId} has power level ${level} and needs ${requiredLevel}`
    );
  }
}

export function assertActionAllowed(
  room: Room,
  userId: string,
  action: "invite" | "kick" | "redact"
): void {
  assertPowerLevel(room, userId, getPowerLevels(room)[action]);
}

export function assertEventAllowed(
  room: Room,
  { type, sender, stateKey }: NewEvent
): void {
  const powerLevels = getPowerLevels(room);
  const defaultLevel =
    stateKey === undefined
      ? powerLevels.events_default
      : powerLevels.state_default;
  assertPowerLevel(room, sender, powerLevels.events[type] ?? defaultLevel);
}

export function getJoinedRoom(
  store: Store,
  roomId: string,
  userId: string
): Room {
  const room = store.rooms.get(roomId);
  if (room?.getMembership(userId) !== "join") {
    throw new ForbiddenError(`User ${userId} not in room ${roomId}`);
  }
  return room;
}

/**
 * With `shared` history, a member reads everything and a former member everything up to
 * their departure. Returns undefined for a user who never joined.
 */
export function findLastVisiblePosition(
  room: Room,
  userId: string
): number | undefined {
  if (room.getMembership(userId) === "join") return Infinity;
  return room.timeline.findLast(
    ({ event, position }) =>
      event.state_key === userId &&
      room.getMembership(userId, position - 1) === "join"
  )?.position;
}

export function getReadableRoom(store: Store, roomId: string, userId: string) {
  const room = store.rooms.get(roomId);
  const lastVisiblePosition = room && findLastVisiblePosition(room, userId);
  if (!room || lastVisiblePosition === undefined) {
    throw new ForbiddenError(
      `User ${userId} not in room ${roomId}, and room previews are disabled`
    );
  }
  return { room, lastVisiblePosition };
}
