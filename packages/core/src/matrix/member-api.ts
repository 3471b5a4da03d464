import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { stateEventSchema, type StateEvent } from "./events";

/** The member events of everyone who has not left the room. */
export async function fetchRoomMembers(
  client: MatrixClient,
  roomId: string
): Promise<StateEvent[]> {
  const response = await client.sendRequest({
    method: "GET",
    path: buildClientPath`/rooms/${roomId}/members`,
    query: { not_membership: "leave" },
    schema: z.object({ chunk: z.array(stateEventSchema) })
  });
  return response.chunk;
}
