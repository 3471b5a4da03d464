import { Router, type RequestHandler } from "express";
import { z } from "zod";
import { authenticateRequest, getTimestampOverride } from "../authentication";
import { MatrixError } from "../errors";
import { getJoinedRoom, getReadableRoom } from "../rooms/access";
import { createRoom, createRoomSchema } from "../rooms/create-room";
import { serializeEvent } from "../rooms/events";
import { inviteUser, joinRoom, removeMember } from "../rooms/membership";
import { reasonSchema } from "../schemas";
import type { Store } from "../store";
import type { Room } from "../store/room";
import { tokenSchema } from "../store/stream";

const targetSchema = z.object({
  user_id: z.string(),
  reason: z.string().optional()
});

const membersQuerySchema = z.object({
  at: tokenSchema.optional(),
  membership: z.string().optional(),
  not_membership: z.string().optional()
});

function getRoom(store: Store, roomId: string): Room {
  const room = store.rooms.get(roomId);
  if (!room) throw new MatrixError(404, "M_UNKNOWN", `Unknown room ${roomId}`);
  return room;
}

export function createMembershipRoutes(store: Store): Router {
  const router = Router();

  router.post("/createRoom", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const room = createRoom(store, user, createRoomSchema.parse(request.body));
    response.json({ room_id: room.roomId });
  });

  const handleJoin: RequestHandler<{ roomId: string }> = (
    request,
    response
  ) => {
    const requester = authenticateRequest(store, request);
    const room = getRoom(store, request.params.roomId);
    joinRoom(room, requester.user, getTimestampOverride(requester, request));
    response.json({ room_id: room.roomId });
  };
  router.post("/join/:roomId", handleJoin);
  router.post("/rooms/:roomId/join", handleJoin);

  router.post("/rooms/:roomId/invite", (request, response) => {
    const sender = authenticateRequest(store, request).user.userId;
    const { user_id: userId, ...content } = targetSchema.parse(request.body);
    const room = getJoinedRoom(store, request.params.roomId, sender);
    inviteUser(room, { sender, invitee: store.users.get(userId), content });
    response.json({});
  });

  router.post("/rooms/:roomId/leave", (request, response) => {
    const { userId } = authenticateRequest(store, request).user;
    const room = getRoom(store, request.params.roomId);
    removeMember(room, {
      sender: userId,
      userId,
      content: reasonSchema.parse(request.body)
    });
    response.json({});
  });

  router.post("/rooms/:roomId/kick", (request, response) => {
    const sender = authenticateRequest(store, request).user.userId;
    const { user_id: userId, ...content } = targetSchema.parse(request.body);
    const room = getJoinedRoom(store, request.params.roomId, sender);
    removeMember(room, { sender, userId, content });
    response.json({});
  });

  router.get("/rooms/:roomId/members", (request, response) => {
    const requester = authenticateRequest(store, request);
    const { room, lastVisiblePosition } = getReadableRoom(
      store,
      request.params.roomId,
      requester.user.userId
    );
    const {
      at = Infinity,
      membership,
      not_membership: excludedMembership
    } = membersQuerySchema.parse(request.query);
    const chunk = room
      .getMemberEvents(Math.min(at, lastVisiblePosition))
      .map(stored => serializeEvent(stored, requester))
      .filter(({ content }) => !membership || content.membership === membership)
      .filter(({ content }) => content.membership !== excludedMembership);
    response.json({ chunk });
  });

  router.get("/rooms/:roomId/joined_members", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const room = getJoinedRoom(store, request.params.roomId, user.userId);
    const profiles = room.getMemberIds("join").map(userId => {
      const { displayname = null, avatar_url = null } = room.getStateContent(
        "m.room.member",
        userId
      );
      return [userId, { display_name: displayname, avatar_url }];
    });
    response.json({ joined: Object.fromEntries(profiles) });
  });

  return router;
}
