import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { jsonObjectSchema, type BasicEvent, type JsonObject } from "./events";
import { fetchOptionalResource } from "./optional-resource";

/** The homeserver's current value, which sync may not have delivered yet. */
export async function fetchGlobalAccountData(
  client: MatrixClient,
  userId: string,
  type: string
): Promise<JsonObject | undefined> {
  const content = await fetchOptionalResource(
    client,
    buildClientPath`/user/${userId}/account_data/${type}`,
    jsonObjectSchema
  );
  return content ?? undefined;
}

export async function putGlobalAccountData(
  client: MatrixClient,
  userId: string,
  type: string,
  content: JsonObject
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/user/${userId}/account_data/${type}`,
    body: content,
    schema: z.object({})
  });
}

export async function putRoomAccountData(
  client: MatrixClient,
  userId: string,
  { roomId, type, content }: BasicEvent & { roomId: string }
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/user/${userId}/rooms/${roomId}/account_data/${type}`,
    body: content,
    schema: z.object({})
  });
}
