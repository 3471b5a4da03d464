import type { ThreadRoom } from "../../threads";

/** A bridge decrypts each message to pass it on, so a portal is never `endToEnd`. */
export type EncryptionLevel = "endToEnd" | "bridge" | "none";

export function getEncryptionLevel({
  encrypted,
  botUserId
}: Pick<ThreadRoom, "encrypted" | "botUserId">): EncryptionLevel {
  if (!encrypted) return "none";
  return botUserId ? "bridge" : "endToEnd";
}
