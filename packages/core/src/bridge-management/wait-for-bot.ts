import { updateBridgeRecord } from "../bridges";
import { selectValues, waitForStoredValue, type Reader } from "../storage";
import type { BotRoom } from "./bot-messages";
import type { BridgeDependencies } from "./dependencies";
import { BridgeCommandError } from "./errors";

export const ANSWER_TIMEOUT_MS = 30_000;

/**
 * Waits until `readAnswer` returns a value. Otherwise it marks the bridge as not
 * responding, unless the app is offline, and rejects with `BridgeCommandError`.
 */
export async function waitForBot<Answer>(
  dependencies: BridgeDependencies,
  { botUserId, roomId }: BotRoom,
  readAnswer: (
    reader: Reader,
    isTimedOut: boolean
  ) => Promise<Answer | undefined>
): Promise<Answer> {
  const { store, syncNow, isOnline, signal } = dependencies;
  const answer = await waitForStoredValue(
    dependencies,
    reader => readAnswer(reader, false),
    ANSWER_TIMEOUT_MS
  );
  if (answer !== undefined) return answer;
  if (signal.aborted) throw new BridgeCommandError("offline", botUserId);

  // The timeout also elapses while the app is suspended, or its long poll has died.
  await syncNow();
  const lateAnswer = await store.read(reader => readAnswer(reader, true));
  if (lateAnswer !== undefined) return lateAnswer;
  if (!isOnline.getValue()) throw new BridgeCommandError("offline", botUserId);

  await store.write(async transaction => {
    const [unansweredTs = 0] = await selectValues<number>(
      transaction,
      "SELECT ts FROM events WHERE roomId = ? AND sender != ? ORDER BY position DESC LIMIT 1",
      [roomId, botUserId]
    );
    await updateBridgeRecord(transaction, botUserId, { unansweredTs });
  });
  throw new BridgeCommandError("notResponding", botUserId);
}
