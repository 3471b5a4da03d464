import { scheme } from "../../app.json";

/** A link only navigates. It cannot send a message or change a setting. */
export type DeepLink =
  /** `roomId` is null if the link's ID is malformed. */
  { kind: "room"; roomId: string | null } | { kind: "bridges" };

export const BRIDGES_URL = `${scheme}://bridges`;

const ROOM_URL_PATTERN = new RegExp(
  `^${scheme}://room(?:/([^?#]*?))?/?(?:[?#].*)?$`,
  "i"
);

export function buildRoomUrl(roomId: string): string {
  return `${scheme}://room/${encodeURIComponent(roomId)}`;
}

function decodeRoomId(segment: string): string | null {
  try {
    const roomId = decodeURIComponent(segment);
    return /^!\S{1,254}$/.test(roomId) ? roomId : null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

/** Null for a URL that has another handler, such as the single sign-on callback. */
export function parseDeepLink(url: string): DeepLink | null {
  if (url === BRIDGES_URL) return { kind: "bridges" };
  const match = ROOM_URL_PATTERN.exec(url);
  return match && { kind: "room", roomId: decodeRoomId(match[1] ?? "") };
}
