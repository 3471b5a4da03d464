import { removeBridgeSuffix } from "../bridges";
import {
  readStringList,
  sendTypingState,
  type MatrixClient,
  type SyncedRoom
} from "../matrix";
import { buildIsOtherPersonSql, THREAD_ID_SQL } from "../messages";
import type { PreferenceService } from "../preferences";
import {
  createTaskQueue,
  type Clock,
  type Logger,
  type Observable
} from "../runtime";
import {
  selectValues,
  upsertRows,
  type Store,
  type Transaction
} from "../storage";

/** After this long without a renewal, the homeserver ends the user's typing state. */
const OWN_TYPING_TIMEOUT_MS = 8000;
const RENEWAL_INTERVAL_MS = OWN_TYPING_TIMEOUT_MS / 2;
/** Ends another person's typing state if the notice of its end is lost. */
const PEER_TYPING_TIMEOUT_MS = 2 * 60_000;

export interface TypingService {
  /** The other people who are typing in any of the thread's rooms. */
  getTypingNames(threadId: string): Promise<string[]>;
  /** Call on every keystroke. Sends nothing while offline or switched off. */
  reportTyping(roomId: string): void;
  stopTyping(): void;
}

interface TypingDependencies {
  store: Store;
  client: MatrixClient;
  userId: string;
  preferences: PreferenceService;
  isOnline: Observable<boolean>;
  clock: Clock;
  logger: Logger;
}

export function saveTypingStates(
  transaction: Transaction,
  rooms: readonly SyncedRoom[],
  nowTs: number
): Promise<void> {
  const rows = rooms.flatMap(({ roomId, ephemeral }) =>
    ephemeral
      .filter(event => event.type === "m.typing")
      .map(event => ({
        roomId,
        userIds: JSON.stringify(readStringList(event.content, "user_ids")),
        expiresTs: nowTs + PEER_TYPING_TIMEOUT_MS
      }))
  );
  return upsertRows(transaction, "typing_states", ["roomId"], rows);
}

export function createTypingService({
  store,
  client,
  userId,
  preferences,
  isOnline,
  clock,
  logger
}: TypingDependencies): TypingService {
  // Keeps a start from overtaking the stop that follows it.
  const enqueueTask = createTaskQueue();
  let lastReport: { roomId: string; ts: number } | null = null;

  function sendState(roomId: string, timeoutMs: number | null) {
    enqueueTask(() =>
      sendTypingState(client, { roomId, userId, timeoutMs })
    ).catch((error: unknown) => logger.warn("typing.sendFailed", error));
  }

  function stopTyping() {
    if (lastReport && isOnline.getValue()) sendState(lastReport.roomId, null);
    lastReport = null;
  }

  return {
    stopTyping,

    reportTyping(roomId) {
      if (!preferences.getValue().sendsTypingIndicators) return;
      if (!isOnline.getValue()) return;
      const ts = clock.getTime();
      if (lastReport?.roomId !== roomId) stopTyping();
      if (lastReport && ts - lastReport.ts < RENEWAL_INTERVAL_MS) return;
      lastReport = { roomId, ts };
      sendState(roomId, OWN_TYPING_TIMEOUT_MS);
    },

    async getTypingNames(threadId) {
      const names = await store.read(reader =>
        selectValues<string>(
          reader,
          `SELECT coalesce(members.displayName, value)
           FROM rooms JOIN typing_states USING (roomId) JOIN json_each(userIds)
           LEFT JOIN members ON members.roomId = rooms.roomId AND members.userId = value
           WHERE threadId = ${THREAD_ID_SQL} AND expiresTs > ? AND ${buildIsOtherPersonSql("value")}`,
          [threadId, clock.getTime()]
        )
      );
      return names.map(removeBridgeSuffix);
    }
  };
}
