import { updateBridgeRecord, type BridgeRecord } from "../bridges";
import { selectValues, type Store } from "../storage";
import { rebuildThreads } from "../threads";

/** Stores whether the bot is trusted, and classifies its rooms accordingly. */
export function saveBotTrust(
  store: Store,
  botUserId: string,
  changes: Partial<BridgeRecord> & Pick<BridgeRecord, "isTrusted">
): Promise<void> {
  return store.write(async transaction => {
    await updateBridgeRecord(transaction, botUserId, changes);
    const roomIds = await selectValues<string>(
      transaction,
      `SELECT roomId FROM room_state WHERE sender = ?
       UNION SELECT roomId FROM members WHERE userId = ?`,
      [botUserId, botUserId]
    );
    await rebuildThreads(transaction, roomIds);
    transaction.markChanged("invites");
  });
}
