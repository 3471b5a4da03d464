import { View } from "react-native";
import { createThemedStyles, radii } from "../../theme";

/** `fraction` is from 0 to 1. The text beside the bar states the progress for screen readers. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground
  },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary }
}));
