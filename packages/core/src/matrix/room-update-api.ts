import { buildClientPath, type MatrixClient } from "./client";
import { sentEventSchema } from "./room-api";

export const ROOM_ENCRYPTION_CONTENT = { algorithm: "m.megolm.v1.aes-sha2" };

export interface Redaction {
  roomId: string;
  eventId: string;
  txnId: string;
}

/** Returns the event ID of the redaction. */
export function redactEvent(
  client: MatrixClient,
  { roomId, eventId, txnId }: Redaction
): Promise<string> {
  return client.sendRequest({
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
    body: ROOM_ENCRYPTION_CONTENT,
    schema: sentEventSchema
  });
}
