import { getServerName } from "../matrix";
import { readOwnUserId, selectValues, type Reader } from "../storage";
import { listDefaultBotIds } from "./default-bridges";

/**
 * The bots whose events are believed, all on the user's own server: those with
 * mautrix's default names, and those that the user or the well-known file named.
 */
export async function readTrustedBotIds(reader: Reader): Promise<Set<string>> {
  const serverName = getServerName(await readOwnUserId(reader));
  const confirmedBotIds = await selectValues<string>(
    reader,
    "SELECT botUserId FROM bridges WHERE isTrusted"
  );
  return new Set([...listDefaultBotIds(serverName), ...confirmedBotIds]);
}
