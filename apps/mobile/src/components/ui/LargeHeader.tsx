import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Text } from "./Text";

interface LargeHeaderProps {
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
}

/** The header of a tab's root screen. */
export function LargeHeader({ title, accessory }: LargeHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // As high as with a button, so that the title has the same position on every tab.
    minHeight: 66,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm
  }
});
