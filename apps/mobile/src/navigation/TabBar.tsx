import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { createThemedStyles, spacing } from "../theme";
import { TabButton } from "./TabButton";
import { useTabItems } from "./tabs";

/** Unlike React Navigation's own tab bar, this one grows with the text size. */
export function TabBar({ state, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const items = useTabItems(state.routes[state.index]?.name);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xsPlus) }
      ]}
    >
      {items.map(item => (
        <TabButton key={item.name} item={item} variant="bar" />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    padding: spacing.xsPlus,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground
  }
}));
