import { readdirSync } from "node:fs";
import type { Snapshot } from "@sheaf/core/companion";
import type { TestPlatform } from "../fakes/test-platform";
import { waitUntil } from "./wait-until";

function listSnapshotThreads(snapshot: Snapshot | null) {
  return snapshot ? [...snapshot.unreadThreads, ...snapshot.recentThreads] : [];
}

/** The contents of every store on the device that outlives the process. */
function listStoredData(platform: TestPlatform): Record<string, unknown[]> {
  const { localNotifications, wakeAlarm, pushChannels } = platform;
  return {
    databases: readdirSync(platform.dataDirectory),
    secrets: [...platform.secretStore.secrets.keys()],
    settings: [...platform.settings],
    files: [...platform.mediaStore.files.keys()],
    shownNotifications: localNotifications.shown,
    pendingNotifications: [...localNotifications.scheduledById.values()],
    badge: [localNotifications.badgeCount].filter(Boolean),
    widgets: listSnapshotThreads(platform.widgets.snapshot),
    watch: listSnapshotThreads(platform.watch.snapshot),
    alarm: [wakeAlarm.triggerTs].filter(Boolean),
    pushChannels: Object.values(pushChannels).filter(
      channel => channel.isRegistered
    )
  };
}

export function waitForNoStoredData(platform: TestPlatform): Promise<void> {
  return waitUntil(() => {
    const entries = Object.entries(listStoredData(platform));
    expect(entries.filter(([, items]) => items.length > 0)).toEqual([]);
  });
}

export function waitForDataInEveryStore(platform: TestPlatform): Promise<void> {
  return waitUntil(() => {
    const entries = Object.entries(listStoredData(platform));
    expect(entries.filter(([, items]) => items.length === 0)).toEqual([]);
  });
}
