import { Router, type Request } from "express";
import {
  authenticateRequest,
  getTimestampOverride,
  getTransactionKey
} from "../authentication";
import { getJoinedRoom } from "../rooms/access";
import { redactEvent, sendEvent } from "../rooms/events";
import { jsonObjectSchema } from "../schemas";
import type { Store } from "../store";
import type { NewEvent, Room } from "../store/room";
import type { ClientEvent } from "../types";

type SendRequest = Request<{ roomId: string; txnId: string }>;
type StoreEvent = (room: Room, newEvent: Omit<NewEvent, "type">) => ClientEvent;

export function createSendRoutes(store: Store): Router {
  const router = Router();
  const eventIdsByTransaction = new Map<string, string>();

  /** A repeated transaction returns the first event ID, even if the content differs. */
  function runTransaction(
    request: SendRequest,
    storeEvent: StoreEvent
  ): string {
    const requester = authenticateRequest(store, request);
    const { clientId, user } = requester;
    const transactionKey = getTransactionKey(requester, request);
    const knownEventId = eventIdsByTransaction.get(transactionKey);
    if (knownEventId) return knownEventId;

    const event = storeEvent(
      getJoinedRoom(store, request.params.roomId, user.userId),
      {
        sender: user.userId,
        content: jsonObjectSchema.parse(request.body),
        timestamp: getTimestampOverride(requester, request),
        transaction: { clientId, txnId: request.params.txnId }
      }
    );
    eventIdsByTransaction.set(transactionKey, event.event_id);
    return event.event_id;
  }

  router.put("/rooms/:roomId/send/:type/:txnId", (request, response) => {
    const { type } = request.params;
    const eventId = runTransaction(request, (room, newEvent) =>
      sendEvent(room, { ...newEvent, type })
    );
    response.json({ event_id: eventId });
  });

  router.put("/rooms/:roomId/redact/:eventId/:txnId", (request, response) => {
    const eventId = runTransaction(request, (room, newEvent) =>
      redactEvent(room, request.params.eventId, newEvent)
    );
    response.json({ event_id: eventId });
  });

  return router;
}
