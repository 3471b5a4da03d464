import type { MediaSource } from "@sheaf/core/media";
import { Pressable, StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon } from "../../components/ui";
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  pressedStyle,
  radii,
  useTheme
} from "../../theme";
import { useTransferProgress } from "./useMediaFile";

const CENTER = MIN_TOUCH_TARGET / 2;
const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface TransferButtonProps {
  source: MediaSource;
  /** Read by screen readers. */
  label: string;
  onCancel: () => void;
}

/** A progress ring around a cancel button. */
export function TransferButton({
  source,
  label,
  onCancel
}: TransferButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fraction = useTransferProgress(source);
  const ring = {
    cx: CENTER,
    cy: CENTER,
    r: RING_RADIUS,
    fill: "none",
    stroke: colors.onMedia,
    strokeWidth: 2.5
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={`${Math.round(fraction * 100)}%`}
      onPress={onCancel}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      <Svg
        width={MIN_TOUCH_TARGET}
        height={MIN_TOUCH_TARGET}
        style={[StyleSheet.absoluteFill, styles.ring]}
      >
        <Circle {...ring} strokeOpacity={0.3} />
        <Circle
          {...ring}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
      <Icon name="close" color="onMedia" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  },
  ring: { transform: [{ rotate: "-90deg" }] }
}));
