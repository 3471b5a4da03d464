import type { MediaService } from "../media";
import type { SettingsStore } from "../preferences";
import type { Observable } from "../runtime";
import type { SyncStatus } from "../sync";
import { buildSnapshot, createEmptySnapshot } from "./build-snapshot";
import { readSnapshotContent, type ThreadContent } from "./snapshot-content";
import type { CompanionService } from "./types";
import { sendWatchReply, type WatchReplyDependencies } from "./watch-replies";

const UPDATE_TIME_KEY = "snapshotUpdateTs";

interface CompanionDependencies extends WatchReplyDependencies {
  syncStatus: Observable<SyncStatus>;
  settingsStore: SettingsStore;
  media: Pick<MediaService, "findAvatar">;
}

export function createCompanionService(
  dependencies: CompanionDependencies
): CompanionService {
  const { store, syncStatus, settingsStore, media, clock, signal } =
    dependencies;

  /** The time is stored, because the next process may start without a connection. */
  function saveUpdateTimeIfLive() {
    if (signal.aborted || syncStatus.getValue().phase !== "live") return;
    settingsStore.setString(UPDATE_TIME_KEY, String(clock.getTime()));
  }
  syncStatus.subscribe(saveUpdateTimeIfLive);

  async function addCachedAvatar(content: ThreadContent) {
    const { avatarUrl } = content.thread;
    if (!avatarUrl) return content;
    return { ...content, avatarUri: await media.findAvatar(avatarUrl) };
  }

  return {
    async createSnapshot(options) {
      saveUpdateTimeIfLive();
      const { phase } = syncStatus.getValue();
      if (phase === "initial") return createEmptySnapshot("loading");

      const isStale = phase !== "live" && phase !== "updating";
      const updateTime = settingsStore.getString(UPDATE_TIME_KEY);
      // The first sync has failed, so an empty store does not mean that nothing is unread.
      if (isStale && !updateTime) return createEmptySnapshot("error");

      const content = await store.read(reader =>
        readSnapshotContent(reader, options)
      );
      const unreadThreads = await Promise.all(
        content.unreadThreads.map(addCachedAvatar)
      );
      return buildSnapshot(
        { ...content, unreadThreads },
        options,
        isStale ? Number(updateTime) : null
      );
    },

    sendReply: request => sendWatchReply(request, dependencies)
  };
}
