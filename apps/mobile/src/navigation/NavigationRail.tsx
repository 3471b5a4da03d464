import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RAIL_WIDTH, spacing } from "../theme";
import { TabButton } from "./TabButton";
import { useTabItems, type TabName } from "./tabs";

interface NavigationRailProps {
  focusedTabName: TabName;
  isCovered: boolean;
}

/** Replaces the tab bar in a wide window. */
export function NavigationRail({
  focusedTabName,
  isCovered
}: NavigationRailProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const items = useTabItems(focusedTabName);
  return (
    <View
      testID="navigation-rail"
      role="tablist"
      aria-hidden={isCovered}
      style={[
        styles.rail,
        {
          width: insets.left + RAIL_WIDTH,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.smPlus,
          paddingBottom: insets.bottom + spacing.sm
        }
      ]}
    >
      {items.map(item => (
        <View key={item.name} style={item.name === "Settings" && styles.footer}>
          <TabButton item={item} variant="rail" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    flex: 1,
    alignItems: "center",
    gap: spacing.smPlus,
    backgroundColor: colors.controlBackground
  },
  footer: { marginTop: "auto" }
}));
