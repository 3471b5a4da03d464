import type {
  BottomTabBarProps,
  BottomTabNavigationOptions
} from "@react-navigation/bottom-tabs";
import { Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring
} from "react-native-reanimated";
import { CountBadge, Icon, Text, type IconName } from "../components/ui";
import {
  createThemedStyles,
  iconSizes,
  radii,
  spacing,
  useTheme
} from "../theme";

const FOCUSED_ICON_SCALE = 1.1;

/** The `tabBarBadge` of a tab in which something has failed. */
export const FAILURE_BADGE = "!";

export function createTabBarIcon(
  focusedIcon: IconName,
  unfocusedIcon: IconName
): BottomTabNavigationOptions["tabBarIcon"] {
  return ({ focused, color, size }) => (
    <Icon
      name={focused ? focusedIcon : unfocusedIcon}
      size={size}
      tintColor={color}
    />
  );
}

/** Unlike React Navigation's own tab bar, this one grows with the text size. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets
}: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }) {
    const event = navigation.emit({
      type: "tabPress",
      target: key,
      canPreventDefault: true
    });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xsPlus) }
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          focused={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  focused: boolean;
  onPress: () => void;
}

function TabBarItem({ options, focused, onPress }: TabBarItemProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = focused ? "linkText" : "textSecondary";
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(focused ? FOCUSED_ICON_SCALE : 1) }]
  }));
  return (
    <Pressable
      role="tab"
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      aria-selected={focused}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <Animated.View style={iconStyle}>
        {options.tabBarIcon?.({
          focused,
          color: colors[color],
          size: iconSizes.bar
        })}
      </Animated.View>
      <Text variant="micro" color={color} numberOfLines={1}>
        {options.title}
      </Text>
      {typeof options.tabBarBadge === "number" && (
        <View style={styles.badge}>
          <CountBadge count={options.tabBarBadge} compact />
        </View>
      )}
      {options.tabBarBadge === FAILURE_BADGE && (
        <View style={[styles.badge, styles.failureBadge]}>
          <Icon name="alert-circle" color="error" />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    padding: spacing.xsPlus,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground
  },
  item: {
    flex: 1,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    borderRadius: radii.field
  },
  pressed: { backgroundColor: colors.controlBackground },
  badge: {
    position: "absolute",
    top: -spacing.xs,
    left: "50%",
    marginLeft: spacing.xsPlus,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground
  },
  failureBadge: { padding: 0 }
}));
