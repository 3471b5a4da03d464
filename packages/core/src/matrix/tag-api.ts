import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";

/** Adds or removes one tag, and leaves the room's other tags alone. */
export async function setRoomTag(
  client: MatrixClient,
  userId: string,
  { roomId, tag, isSet }: { roomId: string; tag: string; isSet: boolean }
): Promise<void> {
  await client.sendRequest({
    method: isSet ? "PUT" : "DELETE",
    path: buildClientPath`/user/${userId}/rooms/${roomId}/tags/${tag}`,
    body: isSet ? {} : undefined,
    schema: z.object({})
  });
}
