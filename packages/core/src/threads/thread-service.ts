import type { MatrixClient, OnlineJobFactory } from "../matrix";
import type { PreferenceService } from "../preferences";
import type { Clock } from "../runtime";
import { selectValues, type Store } from "../storage";
import { joinDrafts, replaceDraft } from "./drafts";
import { readInboxPage } from "./inbox";
import {
  advanceReadMarkers,
  readFirstUnreadKey,
  sendPendingReceipts
} from "./read-markers";
import { savePinnedNetwork } from "./room-preferences";
import { assembleThread, readThreadRooms } from "./thread-rooms";
import type { ThreadService } from "./types";

interface ThreadDependencies {
  store: Store;
  client: MatrixClient;
  preferences: PreferenceService;
  clock: Clock;
  createJob: OnlineJobFactory;
}

export function createThreadService({
  store,
  client,
  preferences,
  clock,
  createJob
}: ThreadDependencies): ThreadService {
  const receiptJob = createJob("receipts", () =>
    sendPendingReceipts({ store, client, preferences })
  );

  return {
    getInboxPage: cursor => store.read(reader => readInboxPage(reader, cursor)),

    async countUnreadThreads() {
      const [count = 0] = await store.read(reader =>
        selectValues<number>(
          reader,
          "SELECT count(*) FROM threads WHERE unread > 0"
        )
      );
      return count;
    },

    getThread: threadId =>
      store.read(async reader => {
        const thread = assembleThread(
          await readThreadRooms(reader, [threadId])
        );
        return (
          thread && {
            ...thread,
            firstUnreadKey: await readFirstUnreadKey(reader, threadId)
          }
        );
      }),

    pinNetwork: (threadId, network) =>
      store.write(transaction =>
        savePinnedNetwork(transaction, threadId, network, clock.getTime())
      ),

    async markThreadRead(threadId) {
      await store.write(transaction =>
        advanceReadMarkers(transaction, threadId)
      );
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
