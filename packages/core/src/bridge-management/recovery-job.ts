import { markBridgeChanged, updateBridgeRecord } from "../bridges";
import { selectValues, type Reader } from "../storage";
import type { BridgeDependencies } from "./dependencies";

/** The silent bridges whose bot or ghosts have sent a message since. */
function readRecoveredBotIds(reader: Reader) {
  return selectValues<string>(
    reader,
    `SELECT botUserId FROM bridges WHERE unansweredTs IS NOT NULL AND EXISTS (
       SELECT 1 FROM rooms CROSS JOIN events USING (roomId)
       WHERE botUserId = bridges.botUserId AND lastEventTs > unansweredTs
         AND events.kind IS NOT NULL AND ts > unansweredTs AND sender != (SELECT userId FROM account))`
  );
}

/** The logins that have received a message since the bridge last described them. */
function readRecoveredLogins(reader: Reader) {
  return reader.selectRows<{
    botUserId: string;
    loginId: string;
    recoveredTs: number;
  }>(
    `SELECT botUserId, loginId, max(lastInboundTs) AS recoveredTs
     FROM bridge_logins LEFT JOIN bridges USING (botUserId) CROSS JOIN rooms USING (botUserId, loginId)
     WHERE state != 'connected' AND lastInboundTs > max(updatedTs, coalesce(listedTs, 0))
     GROUP BY botUserId, loginId`
  );
}

/** Clears an error once messages prove it outdated, since a bridge that restarts announces nothing. */
export function startRecoveryJob({
  store,
  createJob
}: BridgeDependencies): void {
  const job = createJob("bridges.recovery", async () => {
    const hasRecovery = await store.read(
      async reader =>
        (await readRecoveredBotIds(reader)).length > 0 ||
        (await readRecoveredLogins(reader)).length > 0
    );
    if (!hasRecovery) return;

    await store.write(async transaction => {
      for (const botUserId of await readRecoveredBotIds(transaction))
        await updateBridgeRecord(transaction, botUserId, {
          unansweredTs: null
        });
      for (const {
        botUserId,
        loginId,
        recoveredTs
      } of await readRecoveredLogins(transaction)) {
        await transaction.execute(
          `UPDATE bridge_logins SET state = 'connected', lastError = NULL, updatedTs = ?
           WHERE botUserId = ? AND loginId = ?`,
          [recoveredTs, botUserId, loginId]
        );
        await markBridgeChanged(transaction, botUserId);
      }
    });
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("inbox") || changeSet.has("bridges"))
      job.requestDeferredRun();
  });
}
