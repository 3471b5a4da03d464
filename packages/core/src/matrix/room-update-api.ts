import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";

const sentEventSchema = z.object({ event_id: z.string() });

export interface Redaction {
  roomId: string;
  eventId: string;
  txnId: string;
}

export async function redactEvent(
  client: MatrixClient,
  { roomId, eventId, txnId }: Redaction
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/rooms/${roomId}/redact/${eventId}/${txnId}`,
    body: {},
    schema: sentEventSchema
  });
}

/** Cannot be undone. */
export async function enableRoomEncryption(
  client: MatrixClient,
  roomId: string
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/rooms/${roomId}/state/m.room.encryption/`,
    body: { algorithm: "m.megolm.v1.aes-sha2" },
    schema: sentEventSchema
  });
}
