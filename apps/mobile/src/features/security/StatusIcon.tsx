import { StyleSheet, View } from "react-native";
import {
  Icon,
  STATUS_COLORS,
  type IconName,
  type StatusTone
} from "../../components/ui";
import { iconSizes, radii, useTheme } from "../../theme";

interface StatusIconProps {
  icon: IconName;
  tone: StatusTone;
  /** A `circle` heads a centred message; a `tile` leads a card. */
  shape: "circle" | "tile";
}

export function StatusIcon({ icon, tone, shape }: StatusIconProps) {
  const { colors } = useTheme();
  const { background, content } = STATUS_COLORS[tone];
  return (
    <View
      style={[
        styles.container,
        styles[shape],
        { backgroundColor: colors[background] }
      ]}
    >
      <Icon
        name={icon}
        color={content}
        size={shape === "circle" ? iconSizes.large : iconSizes.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  circle: {
    width: 72,
    height: 72,
    alignSelf: "center",
    borderRadius: radii.full
  },
  tile: { width: 48, height: 48, borderRadius: radii.field }
});
