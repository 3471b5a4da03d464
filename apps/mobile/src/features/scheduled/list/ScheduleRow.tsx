import type { ScheduledMessage } from "@sheaf/core/scheduling";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getNetworkName, NetworkBadges } from "../../../components/network";
import { Avatar, RowButton, Text } from "../../../components/ui";
import { formatMessageTime, formatRowTime } from "../../../i18n";
import { formatDateTime } from "../../../i18n/date-formats";
import { avatarSizes, spacing } from "../../../theme";
import { ThreadAvatar } from "../../../components/ThreadAvatar";
import { getChatTitle } from "../schedule-labels";

export const ROW_TEXT_INSET = spacing.lg + avatarSizes.compact + spacing.md;

interface ScheduleRowProps {
  item: Pick<ScheduledMessage, "thread" | "roomId" | "network">;
  text: string;
  dueTs: number;
  nowTs: number;
  selected?: boolean;
  onPress: () => void;
  /** A second control, beside the row. */
  trailing?: ReactNode;
  /** A state or second control, below the text. */
  status?: ReactNode;
}

export function ScheduleRow({
  item,
  text,
  dueTs,
  nowTs,
  selected,
  onPress,
  trailing,
  status
}: ScheduleRowProps) {
  const { thread, roomId, network } = item;
  const title = getChatTitle(thread);
  const label = [
    title,
    getNetworkName(network),
    text,
    formatDateTime(dueTs, nowTs)
  ].join(", ");
  return (
    <View>
      <View style={styles.line}>
        <RowButton
          aria-label={label}
          selected={selected}
          onPress={onPress}
          style={[styles.row, trailing ? styles.rowWithTrailing : null]}
        >
          {thread ? (
            <ThreadAvatar thread={thread} size={avatarSizes.compact} />
          ) : (
            <Avatar
              name=""
              mxcUrl={null}
              colorKey={roomId}
              size={avatarSizes.compact}
            />
          )}
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <Text variant="itemTitle" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              <NetworkBadges networks={[network]} />
              <Text
                tabular
                variant="footnote"
                color={selected ? "textSecondary" : "textTertiary"}
                style={styles.time}
              >
                {dueTs > nowTs
                  ? formatMessageTime(dueTs)
                  : formatRowTime(dueTs, nowTs)}
              </Text>
            </View>
            <Text variant="snippet" color="textSecondary" numberOfLines={2}>
              {text}
            </Text>
          </View>
        </RowButton>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {status ? <View style={styles.status}>{status}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start" },
  row: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.smPlus
  },
  rowWithTrailing: { paddingRight: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xsPlus
  },
  title: { flexShrink: 1 },
  time: { marginLeft: "auto" },
  trailing: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  status: {
    alignItems: "flex-start",
    gap: spacing.xsPlus,
    paddingLeft: ROW_TEXT_INSET,
    paddingRight: spacing.lg,
    paddingBottom: spacing.smPlus
  }
});
