import type { OnlineJobFactory } from "../matrix";
import type { PreferenceService } from "../preferences";
import type { Clock } from "../runtime";
import { joinDrafts, replaceDraft } from "./drafts";
import {
  countUnreadThreads,
  readInboxOverview,
  readInboxPage,
  readThreadFlags
} from "./inbox";
import {
  advanceReadMarkers,
  readFirstUnreadKey,
  sendPendingReceipts
} from "./read-markers";
import { changeThreadFlag } from "./room-flags";
import { savePinnedNetwork } from "./room-preferences";
import { assembleThread, readThreadRooms } from "./thread-rooms";
import type { ThreadService } from "./types";
import {
  uploadPendingFlags,
  type FlagUploadDependencies
} from "./upload-flags";

interface ThreadDependencies extends FlagUploadDependencies {
  preferences: PreferenceService;
  clock: Clock;
  createJob: OnlineJobFactory;
}

export function createThreadService(
  dependencies: ThreadDependencies
): ThreadService {
  const { store, clock, createJob } = dependencies;
  const flagJob = createJob("flags", () => uploadPendingFlags(dependencies));
  const receiptJob = createJob("receipts", () =>
    sendPendingReceipts(dependencies)
  );

  return {
    getInboxPage: (cursor, filter = { kind: "all" }) =>
      store.read(reader => readInboxPage(reader, cursor, filter)),

    getInboxOverview: () => store.read(readInboxOverview),

    countUnreadThreads: () => store.read(countUnreadThreads),

    getThread: threadId =>
      store.read(async reader => {
        const [rooms, flags, firstUnreadKey] = await Promise.all([
          readThreadRooms(reader, [threadId]),
          readThreadFlags(reader, threadId),
          readFirstUnreadKey(reader, threadId)
        ]);
        const thread = assembleThread(rooms);
        return thread && { ...thread, flags, firstUnreadKey };
      }),

    pinNetwork: (threadId, network) =>
      store.write(transaction =>
        savePinnedNetwork(transaction, threadId, network, clock.getTime())
      ),

    async setThreadFlag(threadId, flag, isSet) {
      await store.write(async transaction => {
        // Unpinning must not reveal an archive tag that the pin has overruled.
        if (flag === "pinned")
          await changeThreadFlag(transaction, threadId, "archived", false);
        if (flag === "archived")
          await changeThreadFlag(transaction, threadId, "pinned", false);
        await changeThreadFlag(transaction, threadId, flag, isSet);
      });
      flagJob.requestRun();
    },

    async markThreadRead(threadId) {
      await store.write(async transaction => {
        await advanceReadMarkers(transaction, threadId);
        await changeThreadFlag(transaction, threadId, "markedUnread", false);
      });
      flagJob.requestRun();
      receiptJob.requestRun();
    },

    getDraft: threadId =>
      store.read(async reader =>
        joinDrafts(await readThreadRooms(reader, [threadId]))
      ),

    saveDraft: (roomId, text) =>
      store.write(transaction => replaceDraft(transaction, roomId, text))
  };
}
