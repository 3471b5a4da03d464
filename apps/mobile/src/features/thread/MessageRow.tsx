import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getNetworkName } from "../../components/network";
import { Avatar, Text } from "../../components/ui";
import { formatMessageTime } from "../../i18n";
import {
  avatarSizes,
  createThemedStyles,
  radii,
  shadows,
  spacing
} from "../../theme";
import { MessageWarningPill } from "../security/MessageWarningPill";
import { FailedMessageActions } from "./FailedMessageActions";
import { summarizeMessage } from "./message-summary";
import { MessageContent } from "./MessageContent";
import { MessageFooter } from "./MessageFooter";
import type { MessageItem } from "./timeline-items";

const MAX_BUBBLE_WIDTH = 520;

interface MessageRowProps {
  item: MessageItem;
  isGroup: boolean;
}

export function MessageRow({ item, isGroup }: MessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message } = item;
  const isOutbound = message.direction === "outbound";
  const hasAvatarColumn = isGroup && !isOutbound;
  const showsSender = hasAvatarColumn && item.startsSenderRun;
  const accessibilityLabel = [
    isOutbound ? t("thread.ownSenderName") : message.senderName,
    summarizeMessage(message).text,
    getNetworkName(message.network),
    formatMessageTime(message.ts),
    ...(isOutbound ? [t(`thread.sendStates.${message.sendState}`)] : [])
  ].join(", ");

  return (
    <View
      style={[
        styles.container,
        item.followsNetworkChange && styles.afterNetworkChange
      ]}
    >
      <View style={[styles.row, isOutbound && styles.outboundRow]}>
        {hasAvatarColumn && (
          <View style={styles.avatarColumn}>
            {showsSender && (
              <Avatar
                name={message.senderName}
                colorKey={message.sender}
                mxcUrl={message.senderAvatarUrl}
                size={avatarSizes.sender}
              />
            )}
          </View>
        )}
        <View style={styles.bubbleColumn}>
          <View
            accessible
            aria-label={accessibilityLabel}
            style={[styles.bubble, isOutbound && styles.outboundBubble]}
          >
            {showsSender && (
              <Text
                variant="caption"
                weight="700"
                color="linkText"
                numberOfLines={1}
              >
                {message.senderName}
              </Text>
            )}
            <MessageContent
              message={message}
              footer={
                <MessageFooter
                  message={message}
                  showsNetworkName={item.showsNetworkName}
                />
              }
            />
          </View>
        </View>
      </View>
      <MessageWarningPill message={message} />
      {message.sendState === "failed" && message.txnId !== null && (
        // The key keeps an open confirmation from passing to the next message of a recycled row.
        <FailedMessageActions
          key={message.txnId}
          txnId={message.txnId}
          network={message.network}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingHorizontal: spacing.mdPlus,
    paddingBottom: spacing.xsPlus
  },
  afterNetworkChange: { paddingTop: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  outboundRow: { justifyContent: "flex-end" },
  avatarColumn: { width: avatarSizes.sender },
  bubbleColumn: { maxWidth: "78%" },
  bubble: {
    maxWidth: MAX_BUBBLE_WIDTH,
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xsPlus,
    borderRadius: radii.bubble,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.bubble
  },
  outboundBubble: { backgroundColor: colors.outgoingBackground }
}));
