import { Pressable, View } from "react-native";
import {
  createThemedStyles,
  getHitSlop,
  pressedStyle,
  radii,
  shadows,
  spacing
} from "../../theme";
import { Text } from "./Text";

const SEGMENT_HEIGHT = 36;

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={getHitSlop(SEGMENT_HEIGHT)}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.thumb,
              pressed && pressedStyle
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? "linkText" : "textSecondary"}
              align="center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground
  },
  segment: {
    flex: 1,
    minHeight: SEGMENT_HEIGHT,
    justifyContent: "center",
    borderRadius: radii.full
  },
  thumb: { backgroundColor: colors.cardBackground, boxShadow: shadows.bubble }
}));
