import type { Network } from "@sheaf/core/bridges";
import { View } from "react-native";
import { createThemedStyles, radii } from "../../theme";
import { NetworkGlyph } from "./NetworkGlyph";

const GLYPH_SIZE = 22;

/** Always shown beside the network's name. */
export function NetworkTile({ network }: { network: Network }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <NetworkGlyph network={network} size={GLYPH_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.controlBackground
  }
}));
