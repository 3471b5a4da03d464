import type {
  NotificationResponse,
  QuickReply
} from "@sheaf/core/notifications";
import type { CorePlatform } from "@sheaf/core/session";
import type { BackgroundTaskRunner } from "../../app/process-services";
import { i18n } from "../../i18n";
import { buildRoomUrl } from "../../navigation/deep-links";
import { MARK_READ_ACTION_ID, REPLY_ACTION_ID } from "./notification-content";

/** A reply that cannot be queued is kept as a draft, or else in a notification. */
async function sendReply(
  reply: QuickReply,
  { localNotifications, createRandomHex }: CorePlatform,
  runBackgroundTask: BackgroundTaskRunner
) {
  const { roomId, text } = reply;
  let failureText: string | null = text;
  await runBackgroundTask(async session => {
    const { status } = await session.notifications.sendQuickReply(reply);
    if (status === "queued") {
      failureText = null;
      await session.threads.markThreadRead(roomId);
    } else if (status !== "failed") {
      failureText = i18n.t("notifications.alerts.failedReply.body");
    }
  });
  if (failureText === null) return;
  await localNotifications.showNotification({
    id: `failedReply:${createRandomHex(8)}`,
    channel: "alerts",
    title: i18n.t("notifications.alerts.failedReply.title"),
    body: failureText,
    url: buildRoomUrl(roomId)
  });
}

/** Ignores the actions of other kinds of notification. */
export async function handleConversationAction(
  { actionId, notification, input }: NotificationResponse & { kind: "action" },
  platform: CorePlatform,
  runBackgroundTask: BackgroundTaskRunner
): Promise<void> {
  const { roomId, replyRoomId } = notification.data;
  const text = input.trim();
  if (actionId === MARK_READ_ACTION_ID && roomId)
    await runBackgroundTask(session => session.threads.markThreadRead(roomId));
  if (actionId === REPLY_ACTION_ID && replyRoomId && text)
    await sendReply({ roomId: replyRoomId, text }, platform, runBackgroundTask);
}
