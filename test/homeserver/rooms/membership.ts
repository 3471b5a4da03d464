import { ForbiddenError } from "../errors";
import type { Room } from "../store/room";
import type { User } from "../store/users";
import type { JsonObject } from "../types";
import { assertActionAllowed } from "./access";

/** Synapse copies these two profile fields into member events, and no others. */
function getMemberProfile({ profile }: User): JsonObject {
  return { displayname: profile.displayname, avatar_url: profile.avatar_url };
}

export function appendJoinEvent(
  room: Room,
  user: User,
  timestamp?: number
): void {
  room.appendEvent({
    type: "m.room.member",
    sender: user.userId,
    stateKey: user.userId,
    content: { ...getMemberProfile(user), membership: "join" },
    timestamp
  });
}

export function joinRoom(room: Room, user: User, timestamp?: number): void {
  const membership = room.getMembership(user.userId);
  if (membership === "join") return;
  if (
    membership !== "invite" &&
    room.getStateContent("m.room.join_rules").join_rule !== "public"
  ) {
    throw new ForbiddenError("You are not invited to this room.");
  }
  appendJoinEvent(room, user, timestamp);
}

export function inviteUser(
  room: Room,
  {
    sender,
    invitee,
    content
  }: { sender: string; invitee: User; content: JsonObject }
): void {
  assertActionAllowed(room, sender, "invite");
  if (room.getMembership(invitee.userId) === "join") {
    throw new ForbiddenError(`${invitee.userId} is already in the room.`);
  }
  room.appendEvent({
    type: "m.room.member",
    sender,
    stateKey: invitee.userId,
    content: { ...getMemberProfile(invitee), ...content, membership: "invite" }
  });
}

/** Leaves or rejects an invite if `sender` is `userId`; otherwise kicks. */
export function removeMember(
  room: Room,
  {
    sender,
    userId,
    content
  }: { sender: string; userId: string; content: JsonObject }
): void {
  const membership = room.getMembership(userId);
  if (sender === userId && membership === "leave") return;
  if (sender !== userId) assertActionAllowed(room, sender, "kick");
  if (membership !== "join" && membership !== "invite") {
    throw new ForbiddenError(`${userId} is not in the room.`);
  }
  room.appendEvent({
    type: "m.room.member",
    sender,
    stateKey: userId,
    content: { ...content, membership: "leave" }
  });
}
