import { groupByKey } from "../../runtime";
import type { CryptoDependencies } from "../dependencies";
import { decryptEvents } from "./decrypt-events";
import {
  markSessionsDue,
  readDueEvents,
  readRecentMissingSessionIds,
  saveDecryptionAttempts,
  type UndecryptedEvent
} from "./undecrypted-events";

export interface LateDecryption {
  retrySessions(sessionIds: readonly string[]): void;
  /** A failed attempt looks for the key again, so call this when a new source of keys appears. */
  retryRecentSessions(): void;
}

/** Decrypts stored events, newest first, when their keys arrive. */
export function startLateDecryption(
  dependencies: CryptoDependencies,
  onKeyMissing: (roomId: string, sessionId: string) => void
): LateDecryption {
  const { engine, store, userId, createJob } = dependencies;
  const dueSessionIds: string[] = [];
  // The process may have ended between committing a key and decrypting its events.
  let areRecentSessionsDue = true;

  async function readNextBatch() {
    if (areRecentSessionsDue) {
      dueSessionIds.push(...(await store.read(readRecentMissingSessionIds)));
      areRecentSessionsDue = false;
    }
    const sessionIds = [...dueSessionIds];
    if (sessionIds.length > 0) {
      await store.write(transaction =>
        markSessionsDue(transaction, sessionIds)
      );
      dueSessionIds.splice(0, sessionIds.length);
    }
    return store.read(readDueEvents);
  }

  async function attemptBatch(batch: UndecryptedEvent[]) {
    const attempts: UndecryptedEvent[] = [];
    for (const [roomId, entries] of groupByKey(batch, entry => entry.roomId)) {
      const events = await decryptEvents(
        roomId,
        entries.map(entry => entry.event),
        dependencies
      );
      attempts.push(
        ...entries.map((entry, index) => ({
          ...entry,
          event: events[index] ?? entry.event
        }))
      );
    }
    await store.write(transaction =>
      saveDecryptionAttempts(transaction, userId, attempts)
    );
    for (const { roomId, sessionId, event } of attempts) {
      if (!event.senderKey) onKeyMissing(roomId, sessionId);
    }
  }

  const job = createJob("crypto.lateDecryption", async () => {
    const batch = await readNextBatch();
    if (batch.length === 0) return;
    await attemptBatch(batch);
    job.requestRun();
  });

  function retrySessions(sessionIds: readonly string[]) {
    dueSessionIds.push(...sessionIds);
    job.requestRun();
  }

  engine.roomKeyUpdates.subscribe(retrySessions);
  // A new undecrypted event is due once more, because its key may have arrived just before it was stored.
  store.changes.subscribe(changeSet => {
    if (changeSet.has("thread")) job.requestDeferredRun();
  });

  return {
    retrySessions,
    retryRecentSessions() {
      areRecentSessionsDue = true;
      job.requestRun();
    }
  };
}
