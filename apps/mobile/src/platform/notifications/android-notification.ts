import { escapeHtml } from "@sheaf/core/messages";
import type {
  LocalNotification,
  NotificationAction
} from "@sheaf/core/notifications";
import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type AndroidInput,
  type Notification,
  type NotificationAndroid
} from "react-native-notify-kit";
import { i18n } from "../../i18n";
import { lightColors } from "../../theme/colors";

/**
 * The library keeps one PendingIntent per notification ID and press action ID, and each
 * update overwrites its data. Without the target, that would redirect a reply during typing.
 */
function formatPressActionId({ id, targetId }: NotificationAction): string {
  return targetId ? `${id} ${targetId}` : id;
}

export function parseActionId(pressActionId: string): string {
  return pressActionId.replace(/ .*/, "");
}

function buildInput({ choices }: NotificationAction): AndroidInput {
  // Generated replies would hand the conversation to the system's assistant.
  return { allowGeneratedReplies: false, ...(choices && { choices }) };
}

function buildStyleOptions({
  title,
  body,
  conversation
}: LocalNotification): NotificationAndroid {
  if (!conversation)
    return { style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } };

  const { isGroup, avatarUri, messages } = conversation;
  return {
    category: AndroidCategory.MESSAGE,
    ...(avatarUri && { largeIcon: avatarUri, circularLargeIcon: true }),
    style: {
      type: AndroidStyle.MESSAGING,
      person: { name: i18n.t("notifications.ownName") },
      ...(isGroup && { group: true, title: escapeHtml(title) }),
      messages: messages.map(({ senderName, text, ts }) => ({
        text: escapeHtml(text),
        timestamp: ts,
        // Android attributes a message without a person to the user.
        ...(senderName !== null && {
          person: {
            name: senderName,
            ...(avatarUri && !isGroup && { icon: avatarUri })
          }
        })
      }))
    }
  };
}

/** The library parses every text but a person's name as HTML, and rejects an undefined option. */
export function buildAndroidNotification(
  notification: LocalNotification
): Notification {
  const { channel, title, subtitle, body, actions = [] } = notification;
  return {
    title: escapeHtml(title),
    ...(subtitle && { subtitle: escapeHtml(subtitle) }),
    body: escapeHtml(body),
    android: {
      channelId: channel,
      smallIcon: "ic_notification",
      color: lightColors.brandColor,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      onlyAlertOnce: notification.isSilent ?? false,
      pressAction: { id: "default" },
      actions: actions.map(action => ({
        title: escapeHtml(action.title),
        pressAction: { id: formatPressActionId(action) },
        ...(action.hasInput && { input: buildInput(action) })
      })),
      ...buildStyleOptions(notification)
    }
  };
}
