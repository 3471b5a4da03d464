import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { spacing } from "../../../theme";
import type { MessageBodyProps } from "../MessageBody";
import { MessageFooter } from "../MessageFooter";

const ESTIMATED_FOOTER_SIZE = { width: 64, height: 14 };

/** How far the footer reaches into the bubble's padding. */
const FOOTER_OVERHANG = spacing.xxs;

interface FooterLayoutProps extends MessageBodyProps {
  /** False where the last line does not end at the right, or has a background. */
  canShareLastLine: boolean;
  /** Must put `inlineSpacer` at the end of the last line. */
  renderText: (inlineSpacer: ReactNode) => ReactNode;
}

/**
 * Text with the message's footer over its bottom right corner. A spacer of the
 * footer's size ends the text, and wraps when the last line has no room for it.
 */
export function FooterLayout({
  canShareLastLine,
  renderText,
  ...footerProps
}: FooterLayoutProps) {
  const [footerSize, setFooterSize] = useState(ESTIMATED_FOOTER_SIZE);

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
      {renderText(canShareLastLine && footerSpacer)}
      {!canShareLastLine && <View style={styles.ownLine}>{footerSpacer}</View>}
      <View onLayout={measureFooter} style={styles.footer}>
        <MessageFooter {...footerProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ownLine: { marginTop: spacing.xs },
  footer: {
    position: "absolute",
    right: -FOOTER_OVERHANG,
    bottom: -FOOTER_OVERHANG
  }
});
