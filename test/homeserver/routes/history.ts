import { Router } from "express";
import { z } from "zod";
import { authenticateRequest } from "../authentication";
import { NotFoundError } from "../errors";
import { findLastVisiblePosition, getReadableRoom } from "../rooms/access";
import { serializeEvent } from "../rooms/events";
import type { Store } from "../store";
import type { Room, StoredEvent } from "../store/room";
import { formatToken, tokenSchema } from "../store/stream";
import {
  eventFilterSchema,
  filterEvents,
  parseFilterJson
} from "../sync/filter";
import type { ClientEvent } from "../types";

const MAX_PAGE_SIZE = 1000;

const messagesQuerySchema = z.object({
  dir: z.enum(["b", "f"]).default("f"),
  from: tokenSchema.optional(),
  to: tokenSchema.optional(),
  limit: z.coerce.number().nonnegative().default(10),
  filter: z
    .string()
    .default("{}")
    .transform(parseFilterJson)
    .pipe(eventFilterSchema)
});

export interface MessagesResponse {
  chunk: ClientEvent[];
  start: string;
  /** Absent after the last page, which in Synapse is the first empty one. */
  end?: string;
  state?: ClientEvent[];
}

function readPage(
  room: Room,
  query: z.infer<typeof messagesQuerySchema>,
  latestPosition: number
) {
  const isBackward = query.dir === "b";
  const start = Math.min(
    query.from ?? (isBackward ? Infinity : 0),
    latestPosition
  );
  const range = isBackward
    ? room.getEventsBetween(query.to ?? 0, start).reverse()
    : room.getEventsBetween(
        start,
        Math.min(query.to ?? Infinity, latestPosition)
      );
  const events = filterEvents(range, query.filter).slice(
    0,
    Math.min(query.limit, MAX_PAGE_SIZE)
  );
  const lastEvent = events.at(-1);
  return {
    events,
    start,
    end: lastEvent && lastEvent.position - (isBackward ? 1 : 0)
  };
}

/** The senders' member events as of the page's first event. */
function findSenderMemberEvents(
  room: Room,
  events: StoredEvent[]
): StoredEvent[] {
  const senderIds = new Set(events.map(({ event }) => event.sender));
  return [...senderIds].flatMap(
    userId => room.findMemberEvent(userId, events[0]?.position) ?? []
  );
}

export function createHistoryRoutes(store: Store): Router {
  const router = Router();

  router.get("/rooms/:roomId/messages", (request, response) => {
    const requester = authenticateRequest(store, request);
    const query = messagesQuerySchema.parse(request.query);
    const { room, lastVisiblePosition } = getReadableRoom(
      store,
      request.params.roomId,
      requester.user.userId
    );
    const { events, start, end } = readPage(
      room,
      query,
      Math.min(lastVisiblePosition, store.stream.position)
    );
    const state = query.filter.lazy_load_members
      ? findSenderMemberEvents(room, events)
      : [];
    const serializeForRequester = (stored: StoredEvent) =>
      serializeEvent(stored, requester);
    response.json({
      chunk: events.map(serializeForRequester),
      start: formatToken(start),
      end: end === undefined ? undefined : formatToken(end),
      state: state.length > 0 ? state.map(serializeForRequester) : undefined
    } satisfies MessagesResponse);
  });

  router.get("/rooms/:roomId/event/:eventId", (request, response) => {
    const requester = authenticateRequest(store, request);
    const room = store.rooms.get(request.params.roomId);
    const stored = room?.findEvent(request.params.eventId);
    const lastVisiblePosition =
      (room && findLastVisiblePosition(room, requester.user.userId)) ?? 0;
    if (!stored || stored.position > lastVisiblePosition)
      throw new NotFoundError("Event not found.");
    response.json(serializeEvent(stored, requester));
  });

  return router;
}
