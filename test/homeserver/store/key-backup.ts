import { z } from "zod";
import { jsonObjectSchema } from "../schemas";

export const backupInfoSchema = z.object({
  algorithm: z.string(),
  auth_data: jsonObjectSchema
});

export const backedUpKeySchema = z.object({
  first_message_index: z.number(),
  forwarded_count: z.number(),
  is_verified: z.boolean(),
  session_data: jsonObjectSchema
});

type BackedUpKey = z.infer<typeof backedUpKeySchema>;

function isBetterKey(candidate: BackedUpKey, current: BackedUpKey): boolean {
  return (
    (candidate.is_verified && !current.is_verified) ||
    candidate.first_message_index < current.first_message_index ||
    candidate.forwarded_count < current.forwarded_count
  );
}

export class KeyBackup {
  readonly rooms: Record<string, { sessions: Record<string, BackedUpKey> }> =
    {};
  isDeleted = false;
  private keyCount = 0;
  private changeCount = 0;

  constructor(
    readonly version: string,
    public info: z.infer<typeof backupInfoSchema>
  ) {}

  /** Keeps the stored key of that session unless `key` is better. */
  addKey(roomId: string, sessionId: string, key: BackedUpKey): void {
    const { sessions } = (this.rooms[roomId] ??= { sessions: {} });
    const current = sessions[sessionId];
    if (current && !isBetterKey(key, current)) return;
    sessions[sessionId] = key;
    this.changeCount += 1;
    if (!current) this.keyCount += 1;
  }

  getStatus() {
    return { count: this.keyCount, etag: String(this.changeCount) };
  }
}
