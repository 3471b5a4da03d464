import type { Message } from "@sheaf/core/messages";
import { isRightToLeft, type TextBlock } from "@sheaf/core/rich-text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import { radii, spacing, useTheme } from "../../../theme";
import { getBubbleColors } from "../bubble-colors";

const MAX_INDENT_LEVEL = 4;

const TEXT_VARIANTS = {
  paragraph: "body",
  heading: "itemTitle",
  code: "footnote"
} as const;

interface TextBlockViewProps {
  block: TextBlock;
  message: Pick<Message, "kind" | "direction">;
  children: ReactNode;
}

export function getBlockText(block: TextBlock): string {
  return block.spans.map(span => span.text).join("");
}

export function TextBlockView({
  block,
  message,
  children
}: TextBlockViewProps) {
  const { colors } = useTheme();
  const { secondary, inset } = getBubbleColors(message.direction);
  const startsAtRight = isRightToLeft(getBlockText(block));
  const isMuted = block.isQuoted || message.kind === "notice";
  const markerWidth = Math.min(block.listDepth, MAX_INDENT_LEVEL) * spacing.lg;

  return (
    <View
      style={[
        styles.block,
        startsAtRight && styles.rightToLeftBlock,
        block.type === "code" && [
          styles.codeBlock,
          { backgroundColor: colors[inset] }
        ]
      ]}
    >
      {block.isQuoted && (
        <View
          style={[styles.quoteBar, { backgroundColor: colors[secondary] }]}
        />
      )}
      {block.listDepth > 0 && (
        <Text
          color={secondary}
          align={startsAtRight ? "left" : "right"}
          tabular
          style={{ minWidth: markerWidth }}
        >
          {block.listMarker}
        </Text>
      )}
      <Text
        variant={TEXT_VARIANTS[block.type]}
        color={isMuted ? secondary : "textPrimary"}
        style={[
          styles.text,
          startsAtRight && styles.rightToLeftText,
          message.kind === "emote" && styles.emote
        ]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: "row", gap: spacing.xsPlus },
  rightToLeftBlock: { flexDirection: "row-reverse" },
  codeBlock: { padding: spacing.sm, borderRadius: radii.bubble },
  quoteBar: { width: 3, borderRadius: radii.full, opacity: 0.5 },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  rightToLeftText: { writingDirection: "rtl", textAlign: "right" },
  emote: { fontStyle: "italic" }
});
