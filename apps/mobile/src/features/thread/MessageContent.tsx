import type { Message, MessageKind } from "@sheaf/core/messages";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { Icon, Text } from "../../components/ui";
import { iconSizes, spacing, typography } from "../../theme";
import { summarizeMessage } from "./message-summary";

const KINDS_WITHOUT_CONTENT: readonly MessageKind[] = [
  "undecrypted",
  "deleted",
  "unsupported"
];

/** Hebrew, Arabic and the other scripts whose lines start at the right. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

const ESTIMATED_FOOTER_SIZE = { width: 64, height: 14 };

/** How far the footer reaches into the bubble's padding. */
const FOOTER_OVERHANG = spacing.xxs;

interface MessageContentProps {
  message: Message;
  footer: ReactNode;
}

/**
 * A message's text, with `footer` over its bottom right corner. A spacer of the
 * footer's size ends the text, and wraps when the last line has no room for it.
 */
export function MessageContent({ message, footer }: MessageContentProps) {
  const [footerSize, setFooterSize] = useState(ESTIMATED_FOOTER_SIZE);
  const { icon, text } = summarizeMessage(message);
  const hasContent = !KINDS_WITHOUT_CONTENT.includes(message.kind);
  const canShareLastLine = !RIGHT_TO_LEFT_PATTERN.test(text);
  const secondaryColor =
    message.direction === "outbound" ? "outgoingSecondary" : "textSecondary";

  function measureFooter({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // Pixel rounding varies with the footer's position, which this size moves in turn.
    const hasChanged =
      Math.abs(width - footerSize.width) > 1 ||
      Math.abs(height - footerSize.height) > 1;
    if (hasChanged) setFooterSize({ width, height });
  }

  const footerSpacer = (
    <View
      style={{
        width: footerSize.width + spacing.sm,
        height: footerSize.height - FOOTER_OVERHANG
      }}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={iconSizes.small} color={secondaryColor} />
          </View>
        )}
        <Text
          color={hasContent ? "textPrimary" : secondaryColor}
          style={[
            styles.text,
            (!hasContent || message.kind === "emote") && styles.italic
          ]}
        >
          {text}
          {canShareLastLine && footerSpacer}
        </Text>
      </View>
      {!canShareLastLine && footerSpacer}
      <View onLayout={measureFooter} style={styles.footer}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xsPlus },
  icon: { height: typography.body.lineHeight, justifyContent: "center" },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  italic: { fontStyle: "italic" },
  footer: {
    position: "absolute",
    right: -FOOTER_OVERHANG,
    bottom: -FOOTER_OVERHANG
  }
});
