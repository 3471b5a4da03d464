import { getServerName } from "../matrix";
import { BotIdError } from "./errors";

const USER_ID_PATTERN =
  /^(?:https:\/\/matrix\.to\/#\/)?@?([a-z0-9._=/+-]+)(?:[:@](\S+))?$/;
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;

/** Reads a Matrix ID, a link to one or a bare name, as people type or paste it. Throws `BotIdError`. */
export function parseBotUserId(text: string, ownUserId: string): string {
  const serverName = getServerName(ownUserId);
  const [, localpart, typedServerName] =
    USER_ID_PATTERN.exec(
      text.replace(INVISIBLE_CHARACTER_PATTERN, "").trim().toLowerCase()
    ) ?? [];
  if (!localpart) throw new BotIdError("invalidId", text);
  if (typedServerName && typedServerName !== serverName.toLowerCase())
    throw new BotIdError("otherServer", text);

  const botUserId = `@${localpart}:${serverName}`;
  if (botUserId === ownUserId) throw new BotIdError("ownAccount", text);
  return botUserId;
}
