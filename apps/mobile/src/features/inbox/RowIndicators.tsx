import type { InboxThread } from "@sheaf/core/threads";
import { View } from "react-native";
import { CountBadge, Icon } from "../../components/ui";
import { createThemedStyles, iconSizes, radii, spacing } from "../../theme";

/** The end of a row's second line: muted, pinned and unread. */
export function RowIndicators({ thread }: { thread: InboxThread }) {
  const styles = useStyles();
  const { unread, flags } = thread;
  const iconProps = { size: iconSizes.small, color: "textTertiary" } as const;
  return (
    <>
      {flags.muted && <Icon name="notifications-off-outline" {...iconProps} />}
      {flags.pinned && <Icon name="pin" {...iconProps} />}
      {unread > 0 && <CountBadge count={unread} muted={flags.muted} />}
      {unread === 0 && flags.markedUnread && <View style={styles.unreadDot} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unreadDot: {
    width: 14,
    height: 14,
    margin: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary
  }
}));
