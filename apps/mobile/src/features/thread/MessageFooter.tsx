import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNetworkName, NetworkGlyph } from "../../components/network";
import { Text } from "../../components/ui";
import { formatMessageTime } from "../../i18n";
import { radii, spacing, useTheme, type ColorToken } from "../../theme";
import { getBubbleColors } from "./bubble-colors";
import { getSendStatus } from "./message-summary";
import type { MessageBodyProps } from "./MessageBody";
import { SendStateIcon } from "./SendStateIcon";

const NETWORK_GLYPH_SIZE = 12;

interface MessageFooterProps extends MessageBodyProps {
  /** Replaces all of the footer's colours, as on top of a photo. */
  color?: ColorToken;
}

/** The network tag, the time and, on own messages, the send state. */
export function MessageFooter({
  message,
  showsNetworkName,
  color: fixedColor
}: MessageFooterProps) {
  const { t } = useTranslation();
  const { network, direction } = message;
  const bubbleColors = getBubbleColors(direction);
  const color = fixedColor ?? bubbleColors.secondary;
  const readColor = fixedColor ?? bubbleColors.link;
  const status = getSendStatus(message);
  const time = formatMessageTime(message.ts);

  return (
    <View style={styles.footer}>
      {message.editCount > 0 && (
        <Text variant="micro" weight="500" color={color}>
          {t("thread.edited")}
        </Text>
      )}
      <NetworkGlyph network={network} size={NETWORK_GLYPH_SIZE} color={color} />
      <Text
        variant="micro"
        weight="500"
        color={color}
        tabular
        style={styles.tag}
      >
        {showsNetworkName
          ? t("thread.networkAndTime", {
              network: getNetworkName(network),
              time
            })
          : time}
      </Text>
      {direction === "outbound" && (
        <SendStateIcon
          sendState={status}
          color={status === "read" ? readColor : color}
        />
      )}
      {status === "queued" && (
        <Text variant="micro" color={color}>
          {t("thread.sendStates.queued")}
        </Text>
      )}
    </View>
  );
}

/** The footer of a message that has no bubble behind it. */
export function MessageFooterPill(props: MessageBodyProps) {
  const { colors } = useTheme();
  const { background } = getBubbleColors(props.message.direction);
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <MessageFooter {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  tag: { flexShrink: 1 },
  pill: {
    alignSelf: "flex-end",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble
  }
});
