import type { Message } from "@sheaf/core/messages";
import type { TextSpan } from "@sheaf/core/rich-text";
import { StyleSheet, Text } from "react-native";
import { MONOSPACE_FONT, typography, useTheme } from "../../../theme";
import { getBubbleColors } from "../bubble-colors";
import { useMessageHandlers } from "../message-handlers";

interface TextSpanViewProps {
  span: TextSpan;
  message: Message;
  /** Null once the message's spoilers are revealed. */
  onRevealSpoilers: (() => void) | null;
}

/** Uses React Native's own `Text`, which inherits the style of its block. */
export function TextSpanView({
  span,
  message,
  onRevealSpoilers
}: TextSpanViewProps) {
  const { colors } = useTheme();
  const { openLink, openActions } = useMessageHandlers();
  const bubbleColors = getBubbleColors(message.direction);
  const { link } = span;

  if (span.isSpoiler && onRevealSpoilers) {
    const color = colors[bubbleColors.secondary];
    return (
      <Text
        onPress={onRevealSpoilers}
        onLongPress={() => openActions(message)}
        style={{ color, backgroundColor: color }}
      >
        {/* Colour alone would not hide an emoji. */}
        {span.text.replace(/\S/gu, "x")}
      </Text>
    );
  }

  return (
    <Text
      role={link && "link"}
      onPress={link && (() => openLink(link))}
      onLongPress={link && (() => openActions(message))}
      style={[
        (span.isBold || span.isMention) && styles.bold,
        span.isItalic && styles.italic,
        (span.isUnderlined || link) && styles.underlined,
        span.isStruckThrough && styles.struckThrough,
        span.isCode && [
          styles.code,
          { backgroundColor: colors[bubbleColors.inset] }
        ],
        (span.isMention || link) && { color: colors[bubbleColors.link] }
      ]}
    >
      {span.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  underlined: { textDecorationLine: "underline" },
  struckThrough: { textDecorationLine: "line-through" },
  code: { fontFamily: MONOSPACE_FONT, fontSize: typography.footnote.fontSize }
});
