import type { z } from "zod";
import type { MatrixClient } from "./client";
import { hasErrorCode } from "./errors";

/** Null only if the homeserver itself reports that `path` does not exist. A proxy's 404 rejects. */
export async function fetchOptionalResource<Response>(
  client: MatrixClient,
  path: string,
  schema: z.ZodType<Response>
): Promise<Response | null> {
  try {
    return await client.sendRequest({ method: "GET", path, schema });
  } catch (error) {
    if (hasErrorCode(error, "M_NOT_FOUND")) return null;
    throw error;
  }
}
