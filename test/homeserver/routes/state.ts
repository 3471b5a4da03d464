import { Router } from "express";
import { authenticateRequest, getTimestampOverride } from "../authentication";
import { ForbiddenError, NotFoundError } from "../errors";
import { getJoinedRoom, getReadableRoom } from "../rooms/access";
import { sendEvent, serializeEvent } from "../rooms/events";
import { inviteUser, removeMember } from "../rooms/membership";
import { jsonObjectSchema } from "../schemas";
import type { Store } from "../store";
import type { NewEvent, Room } from "../store/room";

const STATE_EVENT_PATH = "/rooms/:roomId/state/:type{/:stateKey}";

function sendMemberEvent(
  store: Store,
  room: Room,
  newEvent: NewEvent & { stateKey: string }
): void {
  const { sender, stateKey: userId, content } = newEvent;
  if (content.membership === "invite") {
    inviteUser(room, { sender, invitee: store.users.get(userId), content });
  } else if (content.membership === "leave") {
    removeMember(room, { sender, userId, content });
  } else if (content.membership === "join" && sender === userId) {
    room.appendEvent(newEvent);
  } else {
    throw new ForbiddenError(
      `${sender} cannot set the membership of ${userId} to ${content.membership}`
    );
  }
}

export function createStateRoutes(store: Store): Router {
  const router = Router();

  router.get("/rooms/:roomId/state", (request, response) => {
    const requester = authenticateRequest(store, request);
    const { room, lastVisiblePosition } = getReadableRoom(
      store,
      request.params.roomId,
      requester.user.userId
    );
    response.json(
      room
        .getState(lastVisiblePosition)
        .map(stored => serializeEvent(stored, requester))
    );
  });

  router.get(STATE_EVENT_PATH, (request, response) => {
    const { user } = authenticateRequest(store, request);
    const { roomId, type, stateKey } = request.params;
    const { room, lastVisiblePosition } = getReadableRoom(
      store,
      roomId,
      user.userId
    );
    const stored = room.findState(type, stateKey, lastVisiblePosition);
    if (!stored) throw new NotFoundError("Event not found.");
    response.json(stored.event.content);
  });

  router.put(STATE_EVENT_PATH, (request, response) => {
    const requester = authenticateRequest(store, request);
    const sender = requester.user.userId;
    const { roomId, type, stateKey = "" } = request.params;
    const targetRoom = store.rooms.get(roomId);
    const answersInvite =
      type === "m.room.member" &&
      stateKey === sender &&
      targetRoom?.getMembership(sender) === "invite";
    const room = answersInvite
      ? targetRoom
      : getJoinedRoom(store, roomId, sender);
    const content = jsonObjectSchema.parse(request.body);
    const newEvent = {
      type,
      sender,
      stateKey,
      content,
      timestamp: getTimestampOverride(requester, request)
    };
    if (type === "m.room.member") sendMemberEvent(store, room, newEvent);
    else sendEvent(room, newEvent);
    response.json({ event_id: room.findState(type, stateKey)?.event.event_id });
  });

  return router;
}
