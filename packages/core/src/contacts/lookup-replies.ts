import type { BotMessage } from "../bridge-management";

const ROOM_LINK_PATTERN =
  /href="https:\/\/matrix\.to\/#\/((?:!|%21)(?:[\w.:~+=-]|%[0-7][0-9a-f])+)/gi;

export function isNotFoundReply({ body }: Pick<BotMessage, "body">): boolean {
  return /^Identifier `.*` not found|^Failed to resolve identifier: .*\b(not on|not found|not registered)\b/.test(
    body
  );
}

/** The remote ID in a reply to `resolve-identifier`. It precedes the name, which a remote party chooses. */
export function parseResolvedRemoteId({
  body
}: Pick<BotMessage, "body">): string | null {
  return /^Found `([^`]+)`/.exec(body)?.[1] ?? null;
}

/** The room in a reply to `start-chat`. It is the last link, since the contact's name can add earlier ones. */
export function parseStartedRoomId({
  body,
  formattedBody
}: Pick<BotMessage, "body" | "formattedBody">): string | null {
  if (!/^(Created chat with|You already have a direct chat with) /.test(body))
    return null;
  const encodedRoomId = [
    ...(formattedBody ?? "").matchAll(ROOM_LINK_PATTERN)
  ].at(-1)?.[1];
  return encodedRoomId ? decodeURIComponent(encodedRoomId) : null;
}
