import { removeInvisibleCharacters } from "../runtime";

const USER_ID_PATTERN =
  /^(?:https:\/\/matrix\.to\/#\/)?(?:@|%40)?([a-z0-9._=/+-]+)(?:(?:[:@]|%3a)((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d+)?))?(?:\?\S*)?$/;
/** The limit of the Matrix specification. */
const MAX_USER_ID_LENGTH = 255;

/** Reads a Matrix ID, a link to one or a bare localpart, as people type or paste it. */
export function parseUserId(
  text: string,
  defaultServerName: string
): string | null {
  const [, localpart, serverName = defaultServerName] =
    USER_ID_PATTERN.exec(
      removeInvisibleCharacters(text).trim().toLowerCase()
    ) ?? [];
  const userId = `@${localpart}:${serverName}`;
  return localpart && userId.length <= MAX_USER_ID_LENGTH ? userId : null;
}
