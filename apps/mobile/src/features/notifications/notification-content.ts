import type { Message } from "@sheaf/core/messages";
import type {
  Alert,
  Conversation,
  LocalNotification,
  NotificationAction
} from "@sheaf/core/notifications";
import { truncateText } from "@sheaf/core/runtime";
import type { ReplyRoute } from "@sheaf/core/threads";
import { getNetworkName } from "../../components/network/network-names";
import { i18n } from "../../i18n";
import { BRIDGES_URL, buildRoomUrl } from "../../navigation/deep-links";
import { listQuickReplies } from "../companion/quick-replies";
import { summarizeMessage } from "../thread/message-summary";
import { getThreadTitle } from "../thread/thread-title";

export const REPLY_ACTION_ID = "reply";
export const MARK_READ_ACTION_ID = "markRead";

/** Android passes a notification between processes in a buffer of 1 MB. */
const MAX_TEXT_LENGTH = 500;

export function getMessageText(message: Message): string {
  if (message.kind === "undecrypted") return i18n.t("notifications.newMessage");
  return truncateText(summarizeMessage(message).text, MAX_TEXT_LENGTH);
}

function listActions({
  status,
  network,
  roomId
}: ReplyRoute): NotificationAction[] {
  const markRead = {
    id: MARK_READ_ACTION_ID,
    title: i18n.t("notifications.actions.markRead")
  };
  const reply = {
    id: REPLY_ACTION_ID,
    title: i18n.t("notifications.actions.reply", {
      network: getNetworkName(network)
    }),
    hasInput: true,
    choices: listQuickReplies(),
    targetId: roomId
  };
  return status === "ready" ? [reply, markRead] : [markRead];
}

interface ConversationOptions {
  showsText: boolean;
  avatarUri: string | null;
  contextMessages: Message[];
}

/** `data.revision` changes whenever the notification needs an update. */
export function buildConversationNotification(
  { thread, messages }: Conversation,
  { showsText, avatarUri, contextMessages }: ConversationOptions
): LocalNotification {
  const [latestMessage] = messages;
  const title = getThreadTitle(thread);
  const getText = (message: Message) =>
    showsText ? getMessageText(message) : i18n.t("notifications.newMessage");
  const getSenderName = ({ direction, senderName }: Message) => {
    if (direction === "outbound") return null;
    return thread.kind === "group" ? senderName : title;
  };
  const shownMessages = [...messages, ...contextMessages].reverse();
  const versions = shownMessages.map(({ key, kind, editCount }) => [
    key,
    kind,
    editCount
  ]);

  return {
    id: `conversation:${thread.id}`,
    channel: "messages",
    title,
    subtitle: getNetworkName(latestMessage.network),
    body: getText(latestMessage),
    url: buildRoomUrl(latestMessage.roomId),
    actions: listActions(thread.replyRoute),
    data: {
      roomId: latestMessage.roomId,
      replyRoomId: thread.replyRoute.roomId,
      revision: JSON.stringify([title, showsText, thread.replyRoute, versions])
    },
    conversation: {
      isGroup: thread.kind === "group",
      avatarUri,
      messages: shownMessages.map(message => ({
        senderName: getSenderName(message),
        text: getText(message),
        ts: message.ts
      }))
    }
  };
}

export function buildAlertNotification(alert: Alert): LocalNotification {
  const network = getNetworkName(alert.network);
  const isLogout = alert.kind === "bridgeLogout";
  return {
    id: `alert:${isLogout ? alert.botUserId : alert.roomId}`,
    channel: "alerts",
    title: i18n.t(`notifications.alerts.${alert.kind}.title`, { network }),
    body: i18n.t(`notifications.alerts.${alert.kind}.body`),
    url: isLogout ? BRIDGES_URL : buildRoomUrl(alert.roomId)
  };
}

/** Whether `id` is that of a conversation or an alert, which mirror stored data. */
export function isMirroredNotification(id: string): boolean {
  return /^(conversation|alert):/.test(id);
}
