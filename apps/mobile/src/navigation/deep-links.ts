import { scheme } from "../../app.json";

/** A link only navigates. It cannot send a message or change a setting. */
export type DeepLink =
  /** `roomId` is null if the link's ID is malformed. */
  | { kind: "room"; roomId: string | null; eventId?: string }
  | { kind: "inbox" | "bridges" | "scheduled" };

export const INBOX_URL = `${scheme}://inbox`;
export const BRIDGES_URL = `${scheme}://bridges`;
export const SCHEDULED_URL = `${scheme}://scheduled`;

/** Enough for a room ID and an event ID, each of 255 bytes and fully percent-encoded. */
const MAX_URL_LENGTH = 2048;
const ROOM_URL_PATTERN = new RegExp(
  `^${scheme}://room(?:/([^?#]*?))?/?(?:[?#].*)?$`,
  "i"
);

const ROOM_ID_PATTERN = /^!\S{1,254}$/;
const EVENT_ID_PATTERN = /^\$\S{1,254}$/;

/** With `eventId`, the link opens the thread at that message. */
export function buildRoomUrl(roomId: string, eventId?: string): string {
  const query = eventId ? `?event=${encodeURIComponent(eventId)}` : "";
  return `${scheme}://room/${encodeURIComponent(roomId)}${query}`;
}

function decodeId(encodedId: string, pattern: RegExp): string | null {
  try {
    const id = decodeURIComponent(encodedId);
    return pattern.test(id) ? id : null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

/** Null for an oversized URL, and for one that has another handler, such as the single sign-on callback. */
export function parseDeepLink(url: string): DeepLink | null {
  if (url.length > MAX_URL_LENGTH) return null;
  if (url === INBOX_URL) return { kind: "inbox" };
  if (url === BRIDGES_URL) return { kind: "bridges" };
  if (url === SCHEDULED_URL) return { kind: "scheduled" };
  const match = ROOM_URL_PATTERN.exec(url);
  if (!match) return null;
  const roomId = decodeId(match[1] ?? "", ROOM_ID_PATTERN);
  const eventId = decodeId(
    /[?&]event=([^&#]*)/.exec(url)?.[1] ?? "",
    EVENT_ID_PATTERN
  );
  return { kind: "room", roomId, ...(eventId && { eventId }) };
}
