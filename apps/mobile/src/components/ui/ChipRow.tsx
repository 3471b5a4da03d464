import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../theme";

/** The filter chips below a search field. Its padding holds their touch targets. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xsPlus,
    paddingBottom: spacing.smPlus
  }
});
