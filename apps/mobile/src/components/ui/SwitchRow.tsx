import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { createThemedStyles, radii, spacing, useTheme } from "../../theme";
import { RowButton } from "./RowButton";
import { Text } from "./Text";

const SWITCH_WIDTH = 48;
const THUMB_DIAMETER = 24;
const CHECKED_THUMB_OFFSET = SWITCH_WIDTH - THUMB_DIAMETER - 2 * spacing.xxs;
const TRANSITION_DURATION_MS = 180;

interface SwitchRowProps {
  leading: ReactNode;
  title: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row of a `SettingsGroup` that toggles when any part of it is pressed. */
export function SwitchRow({
  leading,
  title,
  description,
  value,
  onValueChange
}: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <RowButton
      role="switch"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <Animated.View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.primary : colors.controlOutline,
            transitionProperty: "backgroundColor",
            transitionDuration
          }
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? CHECKED_THUMB_OFFSET : 0 }],
              transitionProperty: "transform",
              transitionDuration
            }
          ]}
        />
      </Animated.View>
    </RowButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  text: { flex: 1, gap: spacing.xxs },
  track: {
    width: SWITCH_WIDTH,
    padding: spacing.xxs,
    borderRadius: radii.full
  },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.onBrand
  }
}));
