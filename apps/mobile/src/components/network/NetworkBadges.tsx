import type { Network } from "@sheaf/core/bridges";
import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "../../theme";
import { Text } from "../ui";
import { NetworkGlyph } from "./NetworkGlyph";

const MAX_BADGE_COUNT = 3;

/** The row around the badges must name the networks in its accessibility label. */
export function NetworkBadges({ networks }: { networks: readonly Network[] }) {
  const overflowCount = networks.length - MAX_BADGE_COUNT;
  return (
    <View style={styles.badges}>
      {networks.slice(0, MAX_BADGE_COUNT).map(network => (
        <View key={network} testID={`network-badge-${network}`}>
          <NetworkGlyph network={network} size={iconSizes.inline} />
        </View>
      ))}
      {overflowCount > 0 && (
        <Text variant="micro" color="textSecondary">
          +{overflowCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", alignItems: "center", gap: spacing.xs }
});
