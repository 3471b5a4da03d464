import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET, spacing } from "../../theme";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { useLiveRegion } from "./useLiveRegion";

/** A spinner that says what it waits for. */
export function BusyLine({ label }: { label: string }) {
  const liveRegionProps = useLiveRegion(label);
  return (
    <View {...liveRegionProps} style={styles.line}>
      <Spinner />
      <Text variant="snippet" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.smPlus
  },
  label: { flexShrink: 1 }
});
