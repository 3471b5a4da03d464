import { Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring
} from "react-native-reanimated";
import { CountBadge, Icon, Text } from "../components/ui";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing
} from "../theme";
import { TAB_ICONS, type TabItem } from "./tabs";

const FOCUSED_ICON_SCALE = 1.1;

interface TabButtonProps {
  item: TabItem;
  variant: "bar" | "rail";
}

export function TabButton({ item, variant }: TabButtonProps) {
  const { name, title, badge, isFocused, onPress } = item;
  const styles = useStyles();
  const isInRail = variant === "rail";
  const color = isFocused ? "linkText" : "textSecondary";
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isFocused ? FOCUSED_ICON_SCALE : 1) }]
  }));
  return (
    <Pressable
      role="tab"
      aria-label={badge ? badge.label : title}
      aria-selected={isFocused}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isInRail
          ? [styles.railButton, (pressed || isFocused) && styles.cardFill]
          : [styles.barButton, pressed && styles.controlFill]
      ]}
    >
      <Animated.View style={iconStyle}>
        <Icon
          name={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={iconSizes.bar}
          color={color}
        />
      </Animated.View>
      {!isInRail && (
        <Text variant="micro" color={color} numberOfLines={1}>
          {title}
        </Text>
      )}
      {badge && (
        <View
          style={[styles.badge, isInRail ? styles.railBadge : styles.barBadge]}
        >
          {badge.count === undefined ? (
            <Icon name="alert-circle" color="error" />
          ) : (
            <View style={styles.count}>
              <CountBadge count={badge.count} compact />
            </View>
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    borderRadius: radii.field
  },
  barButton: { flex: 1, minHeight: 50 },
  railButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  cardFill: { backgroundColor: colors.cardBackground },
  controlFill: { backgroundColor: colors.controlBackground },
  badge: { position: "absolute", top: -spacing.xs, borderRadius: radii.full },
  barBadge: {
    left: "50%",
    marginLeft: spacing.xsPlus,
    backgroundColor: colors.cardBackground
  },
  railBadge: {
    right: -spacing.xsPlus,
    backgroundColor: colors.controlBackground
  },
  count: { padding: spacing.xxs }
}));
