import type { AttachmentMessage } from "@sheaf/core/attachments";
import type { Playback } from "@sheaf/core/audio";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useSession } from "../../../app/hooks";
import { Icon, Spinner } from "../../../components/ui";
import { getHitSlop, pressedStyle, radii, useTheme } from "../../../theme";
import { useTransferProgress } from "../../media/useMediaFile";
import { getBubbleColors } from "../../thread/bubble-colors";

const SIZE = 36;
const RING_WIDTH = 2;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ACTIONS_BY_STATUS = {
  paused: "play",
  playing: "pause",
  loading: "cancel"
} as const;

interface PlayButtonProps {
  message: AttachmentMessage;
  status: Playback["status"];
}

/** A ring shows the progress of the message's upload or download. */
export function PlayButton({ message, status }: PlayButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { voice } = useSession();
  const fraction = useTransferProgress(message.details.source);
  const { link, inset } = getBubbleColors(message.direction);
  const backgroundColor =
    colors[message.direction === "outbound" ? inset : "primaryContainer"];
  return (
    <Pressable
      role="button"
      aria-label={t(`voice.player.${ACTIONS_BY_STATUS[status]}`)}
      hitSlop={getHitSlop(SIZE)}
      onPress={() =>
        status === "paused" ? voice.playMessage(message) : voice.pausePlayback()
      }
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        pressed && pressedStyle
      ]}
    >
      {fraction > 0 && (
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          <Circle
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={colors[link]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          />
        </Svg>
      )}
      {status === "loading" ? (
        <Spinner color={link} />
      ) : (
        <Icon name={ACTIONS_BY_STATUS[status]} color={link} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] }
});
