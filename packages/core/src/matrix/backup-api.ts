import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { jsonObjectSchema, type JsonObject } from "./events";
import { fetchOptionalResource } from "./optional-resource";

/** The endpoint is not paginated, and 10,000 keys are about 9 MB. */
const ALL_KEYS_TIMEOUT_MS = 5 * 60_000;

const backupInfoSchema = z.object({
  version: z.string(),
  algorithm: z.string(),
  auth_data: jsonObjectSchema,
  count: z.int()
});

const backupEntrySchema = z.object({
  session_data: z.object({
    ephemeral: z.string(),
    mac: z.string(),
    ciphertext: z.string()
  })
});

const allKeysSchema = z.object({
  rooms: z.record(z.string(), z.object({ sessions: jsonObjectSchema }))
});

export type BackupInfo = z.infer<typeof backupInfoSchema>;

export interface BackedUpKey {
  roomId: string;
  sessionId: string;
  /** Left to `parseSessionData`, because validating a whole backup at once blocks the thread. */
  entry: unknown;
}

/** Throws if the entry of `key` is malformed. */
export function parseSessionData(key: BackedUpKey) {
  return backupEntrySchema.parse(key.entry).session_data;
}

/** The account's current key backup, or null if it has none. */
export function fetchBackupInfo(
  client: MatrixClient
): Promise<BackupInfo | null> {
  return fetchOptionalResource(
    client,
    buildClientPath`/room_keys/version`,
    backupInfoSchema
  );
}

export async function postBackupVersion(
  client: MatrixClient,
  algorithm: string,
  authData: JsonObject
): Promise<void> {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/room_keys/version`,
    body: { algorithm, auth_data: authData },
    schema: z.object({ version: z.string() })
  });
}

export async function fetchBackedUpKey(
  client: MatrixClient,
  version: string,
  roomId: string,
  sessionId: string
): Promise<BackedUpKey | null> {
  const entry = await fetchOptionalResource(
    client,
    buildClientPath`/room_keys/keys/${roomId}/${sessionId}?version=${version}`,
    jsonObjectSchema
  );
  return entry && { roomId, sessionId, entry };
}

export async function fetchAllBackedUpKeys(
  client: MatrixClient,
  version: string
): Promise<BackedUpKey[]> {
  const { rooms } = await client.sendRequest({
    method: "GET",
    path: buildClientPath`/room_keys/keys?version=${version}`,
    schema: allKeysSchema,
    timeoutMs: ALL_KEYS_TIMEOUT_MS
  });
  return Object.entries(rooms).flatMap(([roomId, { sessions }]) =>
    Object.entries(sessions).map(([sessionId, entry]) => ({
      roomId,
      sessionId,
      entry
    }))
  );
}
