import type {
  LocalNotification,
  NotificationAction
} from "@sheaf/core/notifications";
import type {
  IOSNotificationCategory,
  Notification,
  NotificationIOS
} from "react-native-notify-kit";

/** iOS takes actions from a registered category. Its ID holds them, so it can be registered again from the ID alone. */
export function getCategoryId({ actions = [] }: LocalNotification): string {
  return JSON.stringify(actions, ["id", "title", "hasInput"]);
}

export function isOwnCategoryId(id: string): boolean {
  return id.startsWith("[");
}

export function buildCategory(id: string): IOSNotificationCategory {
  const actions = JSON.parse(id) as NotificationAction[];
  return {
    id,
    actions: actions.map(({ hasInput, ...action }) => ({
      ...action,
      ...(hasInput && { input: true, authenticationRequired: true })
    }))
  };
}

/** A communication notification shows an avatar, and the group name instead of the subtitle. */
function buildCommunicationOptions({
  id,
  title,
  subtitle,
  conversation
}: LocalNotification): NotificationIOS {
  if (!conversation) return {};
  const { isGroup, avatarUri, messages } = conversation;
  const groupName = [isGroup && title, subtitle].filter(Boolean).join(" · ");
  return {
    communicationInfo: {
      conversationId: id,
      ...(groupName && { groupName }),
      ...(avatarUri && { groupAvatar: avatarUri }),
      sender: {
        id,
        displayName: messages.at(-1)?.senderName || title,
        ...(avatarUri && { avatar: avatarUri })
      }
    }
  };
}

export function buildIosNotification(
  notification: LocalNotification
): Notification {
  const { title, subtitle, body, isSilent } = notification;
  return {
    title,
    ...(subtitle && { subtitle }),
    body,
    ios: {
      categoryId: getCategoryId(notification),
      ...(isSilent
        ? {
            interruptionLevel: "passive",
            foregroundPresentationOptions: {
              banner: false,
              sound: false,
              list: true
            }
          }
        : { sound: "default" }),
      ...buildCommunicationOptions(notification)
    }
  };
}
