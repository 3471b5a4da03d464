import type { MessageKind } from "@sheaf/core/messages";
import { isRightToLeft } from "@sheaf/core/rich-text";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "../../../components/ui";
import { iconSizes, spacing, typography } from "../../../theme";
import { getBubbleColors } from "../bubble-colors";
import { summarizeMessage } from "../message-summary";
import type { MessageBodyProps } from "../MessageBody";
import { FooterLayout } from "./FooterLayout";

const KINDS_WITHOUT_CONTENT: readonly MessageKind[] = [
  "undecrypted",
  "deleted",
  "unsupported"
];

/** An icon and a description, for a message that has no renderer of its own. */
export function SummaryText(props: MessageBodyProps) {
  const { message } = props;
  const { icon, text } = summarizeMessage(message);
  const { secondary } = getBubbleColors(message.direction);
  const hasContent = !KINDS_WITHOUT_CONTENT.includes(message.kind);
  return (
    <FooterLayout
      {...props}
      canShareLastLine={!text.split("\n").some(isRightToLeft)}
      renderText={inlineSpacer => (
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} size={iconSizes.small} color={secondary} />
            </View>
          )}
          <Text
            color={hasContent ? "textPrimary" : secondary}
            style={[styles.text, !hasContent && styles.italic]}
          >
            {text}
            {inlineSpacer}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xsPlus },
  icon: { height: typography.body.lineHeight, justifyContent: "center" },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  italic: { fontStyle: "italic" }
});
