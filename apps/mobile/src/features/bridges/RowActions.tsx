import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

/** Buttons of equal width under a `DetailRow`. */
export function RowActions({ children }: { children: ReactNode }) {
  return (
    <View style={styles.actions}>
      {Children.map(Children.toArray(children), button => (
        <View style={styles.action}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: 0
  },
  action: { flex: 1 }
});
