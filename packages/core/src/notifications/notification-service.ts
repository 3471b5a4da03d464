import { readThreadRoomIds } from "../messages";
import type { EventQueue } from "../outbox";
import { createObservable, type Clock, type Observable } from "../runtime";
import type { Store, Transaction } from "../storage";
import { takeAlerts } from "./alerts";
import { readContextMessages } from "./context-messages";
import {
  acceptQueuedEvents,
  pruneNotificationEvents,
  readConversations
} from "./notification-events";
import { queueQuickReply } from "./quick-reply";
import type { NotificationService } from "./types";

interface NotificationDependencies {
  store: Store;
  outbox: EventQueue;
  clock: Clock;
  isForeground: Observable<boolean>;
}

export function createNotificationService({
  store,
  outbox,
  clock,
  isForeground
}: NotificationDependencies): NotificationService {
  const openThreadId = createObservable<string | null>(null);
  const getVisibleThreadId = () =>
    isForeground.getValue() ? openThreadId.getValue() : null;

  async function takeConversations(
    transaction: Transaction,
    shownRoomIds: readonly string[]
  ) {
    const newRoomIds = await acceptQueuedEvents(
      transaction,
      getVisibleThreadId(),
      clock.getTime()
    );
    await pruneNotificationEvents(transaction);
    const conversations = await readConversations(transaction, [
      ...newRoomIds,
      ...shownRoomIds
    ]);
    return conversations.map(conversation => ({
      ...conversation,
      hasNewMessages: conversation.thread.rooms.some(room =>
        newRoomIds.includes(room.roomId)
      )
    }));
  }

  /** The tab bar shows a bridge's problem, and the open thread its failed messages. */
  async function takeUnseenAlerts(transaction: Transaction) {
    const threadId = getVisibleThreadId();
    const visibleRoomIds = threadId
      ? await readThreadRoomIds(transaction, threadId)
      : [];
    return (await takeAlerts(transaction)).map(alert => {
      const isVisible =
        alert.kind === "failedSend"
          ? visibleRoomIds.includes(alert.roomId)
          : isForeground.getValue();
      return { ...alert, isNew: alert.isNew && !isVisible };
    });
  }

  return {
    openThreadId,

    takeUpdate: shownRoomIds =>
      store.write(async transaction => ({
        conversations: await takeConversations(transaction, shownRoomIds),
        alerts: await takeUnseenAlerts(transaction)
      })),

    listContextMessages: conversation =>
      store.read(reader => readContextMessages(reader, conversation)),

    sendQuickReply: reply =>
      store.write(transaction => queueQuickReply(transaction, outbox, reply))
  };
}
