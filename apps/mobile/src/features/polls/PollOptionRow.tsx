import type { Message } from "@sheaf/core/messages";
import type { PollOption, PollState } from "@sheaf/core/polls";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Text } from "../../components/ui";
import {
  iconSizes,
  MIN_TOUCH_TARGET,
  pressedStyle,
  radii,
  spacing,
  useTheme
} from "../../theme";
import { getBubbleColors } from "../thread/bubble-colors";
import {
  LONG_PRESS_DELAY_MS,
  useMessageHandlers
} from "../thread/message-handlers";

const SELECTION_ICONS = {
  radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" }
} as const;

interface PollOptionRowProps {
  message: Message;
  role: keyof typeof SELECTION_ICONS;
  option: PollOption;
  optionIndex: number;
  state: PollState;
  /** Omitted while the poll takes no votes. */
  onPress?: () => void;
}

export function PollOptionRow({
  message,
  role,
  option,
  optionIndex,
  state,
  onPress
}: PollOptionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openActions } = useMessageHandlers();
  const { inset, link, secondary } = getBubbleColors(message.direction);
  const { voteCounts, voterCount, closed } = state;
  const voteCount = voteCounts?.[optionIndex];
  const isChecked = state.ownOptionIds.includes(option.id);
  const isWinner =
    closed && voterCount > 0 && voteCount === Math.max(...(voteCounts ?? []));

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      aria-label={
        voteCount === undefined
          ? option.text
          : t("polls.optionWithVotes", {
              option: option.text,
              votes: t("polls.voteCount", { count: voteCount })
            })
      }
      disabled={!onPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={onPress}
      onLongPress={() => openActions(message)}
      style={({ pressed }) => [styles.option, pressed && pressedStyle]}
    >
      <View style={styles.line}>
        {!closed && (
          <Icon
            name={SELECTION_ICONS[role][isChecked ? "checked" : "unchecked"]}
            color={isChecked ? link : secondary}
          />
        )}
        <Text weight={isWinner ? "700" : "400"} style={styles.text}>
          {option.text}
        </Text>
        {closed && isChecked && (
          <Icon name="checkmark" size={iconSizes.small} color={link} />
        )}
        <Text variant="footnote" weight="600" color={secondary} tabular>
          {voteCount}
        </Text>
      </View>
      {voteCount !== undefined && (
        <View
          style={[
            styles.bar,
            !closed && styles.indented,
            { backgroundColor: colors[inset] }
          ]}
        >
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * voteCount) / Math.max(1, voterCount)}%`,
                backgroundColor: colors[closed && !isWinner ? secondary : link]
              }
            ]}
          />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xsPlus
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
  bar: { height: 4, borderRadius: radii.full },
  indented: { marginLeft: iconSizes.row + spacing.sm }
});
