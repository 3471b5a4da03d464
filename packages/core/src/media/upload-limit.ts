import { z } from "zod";
import type { MatrixClient } from "../matrix";
import type { Clock, Logger, Observable } from "../runtime";

/** Short, so that the app soon follows a limit that the server's owner has raised. */
const LIMIT_LIFETIME_MS = 60_000;
/** Queueing a file waits for this request. */
const REQUEST_TIMEOUT_MS = 5000;

const mediaConfigSchema = z.object({
  "m.upload.size": z.number().positive().nullable().catch(null)
});

export interface UploadLimitDependencies {
  client: MatrixClient;
  isOnline: Observable<boolean>;
  clock: Clock;
  logger: Logger;
}

/** The returned function falls back on the last known limit, so that a file can be queued offline. */
export function createUploadLimitReader({
  client,
  isOnline,
  clock,
  logger
}: UploadLimitDependencies): () => Promise<number | null> {
  let limitBytes: number | null = null;
  let expiryTs = 0;

  return async () => {
    if (!isOnline.getValue() || clock.getTime() < expiryTs) return limitBytes;
    try {
      const config = await client.sendRequest({
        method: "GET",
        path: "/_matrix/client/v1/media/config",
        schema: mediaConfigSchema,
        timeoutMs: REQUEST_TIMEOUT_MS
      });
      limitBytes = config["m.upload.size"];
      expiryTs = clock.getTime() + LIMIT_LIFETIME_MS;
    } catch (error) {
      logger.warn("media.configUnavailable", error);
    }
    return limitBytes;
  };
}
