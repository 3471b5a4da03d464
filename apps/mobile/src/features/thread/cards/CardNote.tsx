import { StyleSheet, View } from "react-native";
import {
  Icon,
  InlineButton,
  Text,
  type Action,
  type IconName
} from "../../../components/ui";
import {
  iconSizes,
  spacing,
  typography,
  type ColorToken
} from "../../../theme";
import type { BubbleColors } from "../bubble-colors";

interface CardNoteProps {
  icon: IconName;
  text: string;
  bubbleColors: BubbleColors;
  /** Makes the note a bold status in this colour. */
  emphasisColor?: ColorToken;
  action?: Action;
}

/** One fact or status of a card. */
export function CardNote({
  icon,
  text,
  bubbleColors,
  emphasisColor,
  action
}: CardNoteProps) {
  const color = emphasisColor ?? bubbleColors.secondary;
  return (
    <View style={styles.row}>
      <View style={styles.note}>
        <View style={styles.icon}>
          <Icon name={icon} size={iconSizes.small} color={color} />
        </View>
        <Text
          variant="footnote"
          weight={emphasisColor && "700"}
          color={color}
          numberOfLines={4}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {action && <InlineButton {...action} color={bubbleColors.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  note: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.xsPlus,
    paddingVertical: spacing.xxs
  },
  icon: { height: typography.footnote.lineHeight, justifyContent: "center" },
  text: { flex: 1 }
});
