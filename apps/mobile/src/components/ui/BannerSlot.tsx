import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

/** The margins of a banner or control below a screen's header. */
export function BannerSlot({ children }: { children: ReactNode }) {
  return <View style={styles.slot}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
