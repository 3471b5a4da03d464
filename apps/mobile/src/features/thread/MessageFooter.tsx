import type { Message } from "@sheaf/core/messages";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNetworkName, NetworkGlyph } from "../../components/network";
import { Text } from "../../components/ui";
import { formatMessageTime } from "../../i18n";
import { spacing } from "../../theme";
import { SendStateIcon } from "./SendStateIcon";

const NETWORK_GLYPH_SIZE = 12;

interface MessageFooterProps {
  message: Message;
  showsNetworkName: boolean;
}

/** The network tag, the time and, on own messages, the send state. */
export function MessageFooter({
  message,
  showsNetworkName
}: MessageFooterProps) {
  const { t } = useTranslation();
  const { network, sendState } = message;
  const isOutbound = message.direction === "outbound";
  const color = isOutbound ? "outgoingSecondary" : "textSecondary";
  const time = formatMessageTime(message.ts);

  return (
    <View style={styles.footer}>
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
      {isOutbound && (
        <SendStateIcon
          sendState={sendState}
          color={sendState === "sent" ? "outgoingLink" : color}
        />
      )}
      {sendState === "queued" && (
        <Text variant="micro" color={color}>
          {t("thread.sendStates.queued")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  tag: { flexShrink: 1 }
});
