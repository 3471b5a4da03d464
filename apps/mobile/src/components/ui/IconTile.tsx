import { StyleSheet, View } from "react-native";
import { radii, useTheme, type TileTint } from "../../theme";
import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tint }: { icon: IconName; tint: TileTint }) {
  const { glyph, background } = useTheme().tileColors[tint];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} tintColor={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile
  }
});
