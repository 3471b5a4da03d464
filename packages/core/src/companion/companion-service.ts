import type { SettingsStore } from "../preferences";
import type { Observable } from "../runtime";
import type { SyncStatus } from "../sync";
import { buildSnapshot, createEmptySnapshot } from "./build-snapshot";
import { readSnapshotContent } from "./snapshot-content";
import type { CompanionService } from "./types";
import { sendWatchReply, type WatchReplyDependencies } from "./watch-replies";

const UPDATE_TIME_KEY = "snapshotUpdateTs";

interface CompanionDependencies extends WatchReplyDependencies {
  syncStatus: Observable<SyncStatus>;
  settingsStore: SettingsStore;
}

export function createCompanionService(
  dependencies: CompanionDependencies
): CompanionService {
  const { store, syncStatus, settingsStore, clock, signal } = dependencies;

  /** The time is stored, because the next process may start without a connection. */
  function saveUpdateTime() {
    if (signal.aborted) return;
    settingsStore.setString(UPDATE_TIME_KEY, String(clock.getTime()));
  }

  function getUpdateTime() {
    const storedValue = settingsStore.getString(UPDATE_TIME_KEY);
    return storedValue ? Number(storedValue) : null;
  }

  return {
    async createSnapshot(options) {
      const { phase } = syncStatus.getValue();
      if (phase === "initial") return createEmptySnapshot("loading");
      if (phase === "live") saveUpdateTime();
      const isCurrent = phase === "live" || phase === "updating";
      const content = await store.read(reader =>
        readSnapshotContent(reader, options)
      );
      return buildSnapshot(
        content,
        options,
        isCurrent ? null : getUpdateTime()
      );
    },

    sendReply: request => sendWatchReply(request, dependencies)
  };
}
