import { Router } from "express";
import { z } from "zod";
import { authenticateRequest, authenticateOwner } from "../authentication";
import { NotFoundError } from "../errors";
import { getJoinedRoom } from "../rooms/access";
import type { Store } from "../store";
import type { Receipt, Room } from "../store/room";
import type { User } from "../store/users";

const markerTypeSchema = z.enum(["m.read", "m.read.private", "m.fully_read"]);
const readMarkersSchema = z.partialRecord(markerTypeSchema, z.string());
const receiptSchema = z.object({ thread_id: z.string().optional() });
const typingSchema = z.object({ typing: z.boolean() });

function setReadMarker(
  room: Room,
  user: User,
  marker: Pick<Receipt, "type" | "eventId" | "threadId">
): void {
  const { type, eventId } = marker;
  if (!room.findEvent(eventId))
    throw new NotFoundError(`Could not find event ${eventId}`);
  if (type === "m.fully_read")
    user.accountData.set({ type, roomId: room.roomId }, { event_id: eventId });
  else room.setReceipt({ ...marker, userId: user.userId });
}

export function createEphemeralRoutes(store: Store): Router {
  const router = Router();

  router.post("/rooms/:roomId/receipt/:type/:eventId", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const { roomId, type, eventId } = request.params;
    setReadMarker(getJoinedRoom(store, roomId, user.userId), user, {
      type: markerTypeSchema.parse(type),
      eventId,
      threadId: receiptSchema.parse(request.body).thread_id
    });
    response.json({});
  });

  router.post("/rooms/:roomId/read_markers", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const room = getJoinedRoom(store, request.params.roomId, user.userId);
    for (const [type, eventId] of Object.entries(
      readMarkersSchema.parse(request.body)
    )) {
      setReadMarker(room, user, { type, eventId });
    }
    response.json({});
  });

  // The request's timeout is ignored: a user is typing until they report otherwise.
  router.put("/rooms/:roomId/typing/:userId", (request, response) => {
    const { userId } = authenticateOwner(store, request);
    const room = getJoinedRoom(store, request.params.roomId, userId);
    room.setTyping(userId, typingSchema.parse(request.body).typing);
    response.json({});
  });

  return router;
}
