import { mapStateEvent, type BridgeLogin } from "../bridges";

const LOGIN_LINE_PATTERN = /^[*-] `(.+?)` \((.*)\) - *`*(\w*)`*$/;
/** Bounds the backtracking of `LOGIN_LINE_PATTERN`. */
const MAX_LOGIN_LINE_LENGTH = 500;
const COMMAND_PREFIX_PATTERN =
  /prefixing commands with `(\S+)`|Use `(\S+) help` for help/;

/** Null unless `body` is an answer to `list-logins`. */
export function parseLoginList(body: string): BridgeLogin[] | null {
  if (body === "You're not logged in") return [];
  const logins: BridgeLogin[] = [];
  for (const line of body.split("\n")) {
    if (line.length > MAX_LOGIN_LINE_LENGTH) return null;
    const [, loginId, name, stateEvent = ""] =
      LOGIN_LINE_PATTERN.exec(line) ?? [];
    if (!loginId) return null;
    logins.push({
      loginId,
      name: name || loginId,
      state: mapStateEvent(stateEvent),
      lastError: null
    });
  }
  return logins;
}

/** The prefix that the help text, or the welcome to a room other than the management room, names. */
export function parseCommandPrefix(body: string): string | null {
  const match = COMMAND_PREFIX_PATTERN.exec(body);
  return match?.[1] ?? match?.[2] ?? null;
}

export function isUnknownCommandReply(body: string): boolean {
  return body.startsWith("Unknown command");
}

export function isEncryptionRequiredReply(body: string): boolean {
  return body.endsWith("the message is not encrypted");
}

export function isLoggedOutReply(body: string): boolean {
  return /^(Logged out|Login `.*` not found)/.test(body);
}
