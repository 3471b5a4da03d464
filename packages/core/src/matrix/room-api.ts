import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import {
  createLenientArraySchema,
  roomEventSchema,
  stateEventSchema,
  type JsonObject
} from "./events";

const HISTORY_PAGE_SIZE = 100;

const historyPageSchema = z.object({
  // Required, so that an unrelated 200 response cannot pass for the start of the room.
  start: z.string(),
  end: z.string().optional(),
  chunk: createLenientArraySchema(roomEventSchema),
  state: createLenientArraySchema(stateEventSchema).default([])
});

/** `chunk` is newest first. Only a missing `end` marks the start of the room. */
export type HistoryPage = z.infer<typeof historyPageSchema>;

export function fetchHistoryPage(
  client: MatrixClient,
  roomId: string,
  fromToken: string
): Promise<HistoryPage> {
  return client.sendRequest({
    method: "GET",
    path: buildClientPath`/rooms/${roomId}/messages`,
    query: {
      dir: "b",
      from: fromToken,
      limit: HISTORY_PAGE_SIZE,
      filter: JSON.stringify({ lazy_load_members: true })
    },
    schema: historyPageSchema
  });
}

export interface OutgoingEvent {
  roomId: string;
  txnId: string;
  type: string;
  content: JsonObject;
}

export const sentEventSchema = z
  .object({ event_id: z.string() })
  .transform(response => response.event_id);

/** Sends the event as it is, without encrypting it, and returns its event ID. */
export function putRoomEvent(
  client: MatrixClient,
  { roomId, txnId, type, content }: OutgoingEvent
): Promise<string> {
  return client.sendRequest({
    method: "PUT",
    path: buildClientPath`/rooms/${roomId}/send/${type}/${txnId}`,
    body: content,
    schema: sentEventSchema
  });
}

export async function sendReadReceipt(
  client: MatrixClient,
  {
    roomId,
    eventId,
    type
  }: { roomId: string; eventId: string; type: "m.read" | "m.read.private" }
): Promise<void> {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/rooms/${roomId}/receipt/${type}/${eventId}`,
    body: {},
    schema: z.object({})
  });
}

/** Reports that `userId` is typing for `timeoutMs`, or has stopped if that is null. */
export async function sendTypingState(
  client: MatrixClient,
  {
    roomId,
    userId,
    timeoutMs
  }: { roomId: string; userId: string; timeoutMs: number | null }
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/rooms/${roomId}/typing/${userId}`,
    body:
      timeoutMs === null
        ? { typing: false }
        : { typing: true, timeout: timeoutMs },
    schema: z.object({})
  });
}
