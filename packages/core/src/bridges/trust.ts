import { getServerName } from "../matrix";
import type { Reader } from "../storage";
import { listDefaultBotIds } from "./default-bridges";

/**
 * The bots whose events are believed, all on the user's own server: those with
 * mautrix's default names, and those that the user or the well-known file named.
 */
export async function readTrustedBotIds(reader: Reader): Promise<Set<string>> {
  const rows = await reader.selectRows<{
    userId: string;
    botUserId: string | null;
  }>("SELECT userId, botUserId FROM account LEFT JOIN bridges ON isTrusted");
  return new Set([
    ...(rows[0] ? listDefaultBotIds(getServerName(rows[0].userId)) : []),
    ...rows.flatMap(row => row.botUserId ?? [])
  ]);
}
