import type { Conversation } from "@sheaf/core/notifications";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getNetworkName, NetworkBadges } from "../../components/network";
import { Text } from "../../components/ui";
import { i18n } from "../../i18n";
import {
  avatarSizes,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  shadows,
  spacing
} from "../../theme";
import { ThreadAvatar } from "../../components/ThreadAvatar";
import { getThreadTitle } from "../thread/thread-title";
import { getMessageText } from "./notification-content";

function getPreviewText({ thread, messages: [message] }: Conversation) {
  const text = getMessageText(message);
  if (thread.kind === "direct" || message.kind === "emote") return text;
  const { senderName } = message;
  return `${i18n.t("inbox.senderPrefix", { senderName })} ${text}`;
}

export function describeConversation(conversation: Conversation): string {
  return i18n.t("notifications.bannerLabel", {
    title: getThreadTitle(conversation.thread),
    network: getNetworkName(conversation.messages[0].network),
    text: getPreviewText(conversation)
  });
}

/** The notifier wraps this view in a button. */
export function MessageBanner({
  conversation
}: {
  conversation: Conversation;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { thread, messages } = conversation;
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <View aria-label={describeConversation(conversation)} style={styles.card}>
        <ThreadAvatar thread={thread} size={avatarSizes.compact} />
        <View style={styles.lines}>
          <View style={styles.titleLine}>
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {getThreadTitle(thread)}
            </Text>
            <NetworkBadges networks={[messages[0].network]} />
          </View>
          <Text variant="snippet" color="textSecondary" numberOfLines={2}>
            {getPreviewText(conversation)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding keeps the shadow inside the notifier's touchable, which clips on Android.
  container: {
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xl
  },
  card: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.toast
  },
  lines: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xsPlus
  },
  title: { flexShrink: 1 }
}));
