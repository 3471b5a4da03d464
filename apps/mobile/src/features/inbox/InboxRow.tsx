import type { InboxThread } from "@sheaf/core/threads";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatNetworkNames, NetworkBadges } from "../../components/network";
import { Icon, RowButton, Separator, Text } from "../../components/ui";
import { formatRowTime } from "../../i18n";
import { avatarSizes, iconSizes, spacing } from "../../theme";
import { ThreadAvatar } from "../../components/ThreadAvatar";
import { SendStateIcon } from "../thread/SendStateIcon";
import { getThreadTitle } from "../thread/thread-title";
import { buildRowPreview, type RowPreview } from "./row-preview";
import { RowIndicators } from "./RowIndicators";
import { isThreadUnread } from "./thread-actions";

export interface InboxRowProps {
  thread: InboxThread;
  nowTs: number;
  isSelected: boolean;
  onOpen: (threadId: string) => void;
  onLongPress: (thread: InboxThread) => void;
}

export const InboxRow = memo(function InboxRow({
  thread,
  nowTs,
  isSelected,
  onOpen,
  onLongPress
}: InboxRowProps) {
  const { t } = useTranslation();
  const title = getThreadTitle(thread);
  const preview = buildRowPreview(thread);
  const time = formatRowTime(thread.lastActivityTs, nowTs);
  const isEmphasized = isThreadUnread(thread) && !thread.flags.muted;
  // `textTertiary` lacks contrast on the selection.
  const timeColor = isSelected ? "textSecondary" : "textTertiary";
  const accessibilityLabel = [
    title,
    formatNetworkNames(thread.networks),
    thread.unread > 0 && t("thread.unreadCount", { count: thread.unread }),
    thread.flags.markedUnread && t("inbox.flags.markedUnread"),
    thread.flags.pinned && t("inbox.flags.pinned"),
    thread.flags.muted && t("inbox.flags.muted"),
    preview.sendState && t(`thread.sendStates.${preview.sendState}`),
    preview.senderName,
    preview.isDraft
      ? `${t("inbox.draftPrefix")} ${preview.text}`
      : preview.text,
    time
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <RowButton
      aria-label={accessibilityLabel}
      selected={isSelected}
      onPress={() => onOpen(thread.id)}
      onLongPress={() => onLongPress(thread)}
      accessibilityActions={[
        { name: "longpress", label: t("inbox.showActions") }
      ]}
      onAccessibilityAction={() => onLongPress(thread)}
      style={styles.row}
    >
      <ThreadAvatar thread={thread} size={avatarSizes.inbox} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            <Text
              variant="itemTitle"
              numberOfLines={1}
              style={styles.truncated}
            >
              {title}
            </Text>
            <NetworkBadges networks={thread.networks} />
          </View>
          <Text
            variant="footnote"
            weight={isEmphasized ? "600" : "400"}
            color={isEmphasized ? "linkText" : timeColor}
            tabular
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <PreviewLine preview={preview} />
          <RowIndicators thread={thread} />
        </View>
      </View>
    </RowButton>
  );
});

export function InboxRowSeparator() {
  return <Separator inset={spacing.lg + avatarSizes.inbox + spacing.md} />;
}

function PreviewLine({ preview }: { preview: RowPreview }) {
  const { t } = useTranslation();
  const { text, isDraft, senderName, sendState, icon } = preview;
  return (
    <View style={styles.preview}>
      {isDraft && (
        <Text variant="snippet" weight="600" color="linkText">
          {t("inbox.draftPrefix")}
        </Text>
      )}
      {sendState && (
        <SendStateIcon
          sendState={sendState}
          color={sendState === "failed" ? "error" : "textSecondary"}
        />
      )}
      {senderName !== undefined && (
        <Text variant="snippet" numberOfLines={1} style={styles.senderName}>
          {t("inbox.senderPrefix", { senderName })}
        </Text>
      )}
      {icon && <Icon name={icon} size={iconSizes.inline} />}
      <Text
        variant="snippet"
        color="textSecondary"
        numberOfLines={1}
        style={styles.truncated}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    minHeight: 22,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm
  },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xsPlus
  },
  preview: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs
  },
  senderName: { flexShrink: 0, maxWidth: "60%" },
  truncated: { flexShrink: 1 }
});
