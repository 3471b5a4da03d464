import { getLocalpart, getServerName, parseUserId } from "../matrix";
import { BotIdError } from "./errors";

/** Reads a Matrix ID, a link to one or a bare name, as people type or paste it. Throws `BotIdError`. */
export function parseBotUserId(text: string, ownUserId: string): string {
  const serverName = getServerName(ownUserId);
  const typedUserId = parseUserId(text, serverName.toLowerCase());
  if (!typedUserId) throw new BotIdError("invalidId", text);
  if (getServerName(typedUserId) !== serverName.toLowerCase())
    throw new BotIdError("otherServer", text);

  const botUserId = `@${getLocalpart(typedUserId)}:${serverName}`;
  if (botUserId === ownUserId) throw new BotIdError("ownAccount", text);
  return botUserId;
}
