import type { Message } from "@sheaf/core/messages";
import {
  isRightToLeft,
  parseRichText,
  type TextBlock
} from "@sheaf/core/rich-text";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import type { MessageBodyProps } from "../MessageBody";
import { FooterLayout } from "./FooterLayout";
import { getBlockText, TextBlockView } from "./TextBlockView";
import { TextSpanView } from "./TextSpanView";

function getBlocks(message: Message): TextBlock[] {
  const blocks = parseRichText(message);
  if (message.kind === "emote")
    blocks[0]?.spans.unshift({ text: `${message.senderName} ` });
  return blocks;
}

function canShareLastLine(block: TextBlock | undefined): boolean {
  if (!block || block.type === "code" || block.isQuoted) return false;
  return !getBlockText(block).split("\n").some(isRightToLeft);
}

/** A message's formatted text or caption, with its footer. */
export function MessageText(props: MessageBodyProps) {
  const { message } = props;
  const blocks = useMemo(() => getBlocks(message), [message]);
  // Holds a key instead of a flag, because the list reuses this row for other messages.
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const revealSpoilers =
    revealedKey === message.key ? null : () => setRevealedKey(message.key);

  return (
    <FooterLayout
      {...props}
      canShareLastLine={canShareLastLine(blocks.at(-1))}
      renderText={inlineSpacer => (
        <View style={styles.blocks}>
          {blocks.map((block, blockIndex) => (
            <TextBlockView key={blockIndex} block={block} message={message}>
              {block.spans.map((span, spanIndex) => (
                <TextSpanView
                  key={spanIndex}
                  span={span}
                  message={message}
                  onRevealSpoilers={revealSpoilers}
                />
              ))}
              {blockIndex === blocks.length - 1 && inlineSpacer}
            </TextBlockView>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.xs }
});
