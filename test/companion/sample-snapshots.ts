import {
  createEmptySnapshot,
  snapshotSchema,
  type Snapshot
} from "@sheaf/core/companion";
import snapshotFixture from "./snapshot.json";

const ready = snapshotSchema.parse(snapshotFixture);

/** A snapshot for each state of the widgets. */
export const SAMPLE_SNAPSHOTS = {
  ready,
  offline: { ...ready, staleSinceTs: new Date().setHours(0, 42) },
  hiddenText: {
    ...ready,
    showsText: false,
    unreadThreads: ready.unreadThreads.map(row => ({
      ...row,
      snippet: "New message"
    }))
  },
  longNames: {
    ...ready,
    unreadThreadCount: 3,
    unreadThreads: ready.unreadThreads.slice(0, 3).map((row, index) => ({
      ...row,
      title: `${row.title} and the neighbours of Lindenstraße 14`,
      network: { id: "other", name: "Discord" },
      unreadCount: index * 60
    }))
  },
  locked: { ...createEmptySnapshot("locked"), unreadThreadCount: 8 },
  empty: createEmptySnapshot("ready"),
  loading: createEmptySnapshot("loading"),
  signedOut: createEmptySnapshot("signedOut"),
  error: createEmptySnapshot("error")
} satisfies Record<string, Snapshot>;
