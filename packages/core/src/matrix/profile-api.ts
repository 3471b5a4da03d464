import { buildClientPath, type MatrixClient } from "./client";
import { isPermanentRefusal } from "./errors";
import { jsonObjectSchema, type JsonObject } from "./events";

/** Null if the profile does not exist or the homeserver does not disclose it. */
export async function fetchProfile(
  client: MatrixClient,
  userId: string
): Promise<JsonObject | null> {
  try {
    return await client.sendRequest({
      method: "GET",
      path: buildClientPath`/profile/${userId}`,
      schema: jsonObjectSchema
    });
  } catch (error) {
    if (isPermanentRefusal(error)) return null;
    throw error;
  }
}
