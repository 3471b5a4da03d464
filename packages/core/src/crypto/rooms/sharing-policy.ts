import { z } from "zod";
import type { JsonObject, StateEvent } from "../../matrix";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const DEFAULT_MESSAGE_COUNT = 100;

/** A room can shorten the life of a key, but not extend it beyond the specification's defaults. */
const rotationSchema = z.object({
  rotation_period_ms: z.int().positive().max(WEEK_MS).catch(WEEK_MS),
  rotation_period_msgs: z
    .int()
    .positive()
    .max(DEFAULT_MESSAGE_COUNT)
    .catch(DEFAULT_MESSAGE_COUNT)
});

const visibilitySchema = z
  .enum(["joined", "invited", "shared", "world_readable"])
  .default("shared")
  .catch("joined");

/** Who receives a room's key, and when the key is replaced. */
export interface SharingPolicy {
  recipientIds: string[];
  /** Tells recipients whether they may pass the key on to later members. */
  historyVisibility: z.infer<typeof visibilitySchema>;
  rotationPeriodMs: number;
  rotationMessageCount: number;
}

interface RoomEncryptionState {
  members: readonly StateEvent[];
  /** The content of `m.room.encryption`. */
  encryption?: JsonObject;
  /** The content of `m.room.history_visibility`. */
  visibility?: JsonObject;
}

export function getSharingPolicy({
  members,
  encryption = {},
  visibility
}: RoomEncryptionState): SharingPolicy {
  const historyVisibility = visibilitySchema.parse(
    visibility?.history_visibility
  );
  const memberships: unknown[] =
    historyVisibility === "joined" ? ["join"] : ["join", "invite"];
  const rotation = rotationSchema.parse(encryption);
  return {
    recipientIds: members
      .filter(member => memberships.includes(member.content.membership))
      .map(member => member.state_key),
    historyVisibility,
    rotationPeriodMs: rotation.rotation_period_ms,
    rotationMessageCount: rotation.rotation_period_msgs
  };
}
