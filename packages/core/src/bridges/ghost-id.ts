import { getLocalpart, getServerName } from "../matrix";

function escapeCharacter(character: string): string {
  if (/[A-Z_]/.test(character)) return `_${character.toLowerCase()}`;
  return Array.from(
    new TextEncoder().encode(character),
    byte => `=${byte.toString(16).padStart(2, "0")}`
  ).join("");
}

/** Escapes a remote ID as mautrix does: `A` is `_a`, `_` is `__`, and other bytes are `=xx`. */
function encodeRemoteId(remoteId: string): string {
  return remoteId.replace(/[^a-z0-9.+-]/gu, escapeCharacter);
}

/** The ghost of `remoteId` among `userIds`, whatever prefix the operator configured. */
export function findGhost(
  userIds: readonly string[],
  remoteId: string
): string | undefined {
  const suffix = `_${encodeRemoteId(remoteId)}`;
  return userIds.find(userId => getLocalpart(userId).endsWith(suffix));
}

/** `whatsapp_` for `@whatsappbot:example.org`. */
function getDefaultGhostPrefix(botUserId: string): string {
  return `${getLocalpart(botUserId).replace(/bot$/, "")}_`;
}

export function getDefaultGhostId(botUserId: string, remoteId: string): string {
  return `@${getDefaultGhostPrefix(botUserId)}${encodeRemoteId(remoteId)}:${getServerName(botUserId)}`;
}

/** Whether `userId` is in the namespace that the bridge reserves by default. */
export function isDefaultGhostId(botUserId: string, userId: string): boolean {
  return (
    getServerName(userId) === getServerName(botUserId) &&
    getLocalpart(userId).startsWith(getDefaultGhostPrefix(botUserId))
  );
}
