import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture
} from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { MIN_TOUCH_TARGET } from "../../../theme";
import { formatPlaybackTime } from "../../media/media-labels";
import type { BubbleColors } from "../../thread/bubble-colors";
import { LONG_PRESS_DELAY_MS } from "../../thread/message-handlers";
import { LevelBars } from "../LevelBars";

/** Shorter than the distance of swipe-to-reply, so that a drag on the waveform seeks. */
const ACTIVATION_DISTANCE = 6;
const SEEK_STEP_MS = 5000;

interface SeekableWaveformProps {
  levels: readonly number[];
  bubbleColors: BubbleColors;
  positionMs: number;
  /** Zero while unknown, which disables seeking. */
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekableWaveform({
  levels,
  bubbleColors,
  positionMs,
  durationMs,
  onSeek
}: SeekableWaveformProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const enabled = durationMs > 0;
  const fraction = draggedFraction ?? (enabled ? positionMs / durationMs : 0);
  const getFraction = ({ x }: { x: number }) => clamp(x / width, 0, 1);

  const tapGesture = useTapGesture({
    enabled,
    runOnJS: true,
    maxDuration: LONG_PRESS_DELAY_MS,
    onActivate: event => onSeek(getFraction(event) * durationMs)
  });
  const panGesture = usePanGesture({
    enabled,
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onUpdate: event => setDraggedFraction(getFraction(event)),
    onDeactivate: event => {
      if (!event.canceled) onSeek(getFraction(event) * durationMs);
      setDraggedFraction(null);
    }
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  function seekByStep({ nativeEvent }: AccessibilityActionEvent) {
    const stepMs =
      nativeEvent.actionName === "increment" ? SEEK_STEP_MS : -SEEK_STEP_MS;
    onSeek(clamp(positionMs + stepMs, 0, durationMs));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t("voice.player.position")}
        aria-valuetext={t("voice.player.positionValue", {
          position: formatPlaybackTime(positionMs),
          duration: formatPlaybackTime(durationMs)
        })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={seekByStep}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        <LevelBars
          levels={levels}
          color={bubbleColors.link}
          mutedColor={bubbleColors.secondary}
          coloredCount={Math.ceil(fraction * levels.length)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    justifyContent: "center",
    overflow: "hidden"
  }
});
