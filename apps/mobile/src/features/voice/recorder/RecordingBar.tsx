import { resampleLevels } from "@sheaf/core/audio";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { useObservable } from "../../../app/hooks";
import { Icon, IconButton, Text } from "../../../components/ui";
import { iconSizes, MIN_TOUCH_TARGET, spacing } from "../../../theme";
import { formatPlaybackTime } from "../../media/media-labels";
import { LevelBars } from "../LevelBars";
import type { RecorderControls } from "./useVoiceRecorder";

const WIDTH_PER_BAR = 6;
const PULSE_PERIOD_MS = 1300;
const PULSE_MIN_OPACITY = 0.3;

function PulsingMicrophone() {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_MIN_OPACITY, { duration: PULSE_PERIOD_MS / 2 }),
        -1,
        true
      )
    );
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("voice.recorder.recording")}
      style={style}
    >
      <Icon name="mic" color="error" />
    </Animated.View>
  );
}

interface RecordingLevelsProps {
  levels: readonly number[];
  isStopped: boolean;
}

/** The latest levels that fit, or the whole waveform of a stopped recording. */
function RecordingLevels({ levels, isStopped }: RecordingLevelsProps) {
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / WIDTH_PER_BAR);
  const shownLevels = isStopped
    ? resampleLevels(levels, barCount)
    : Array.from(
        { length: barCount },
        (_, index) => levels.at(index - barCount) ?? 0
      );
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.levels}
    >
      <LevelBars
        levels={shownLevels}
        color="error"
        coloredCount={isStopped ? 0 : barCount}
      />
    </View>
  );
}

/** Replaces the composer's text field during a recording. */
export function RecordingBar({ controls }: { controls: RecorderControls }) {
  const { t } = useTranslation();
  const recording = useObservable(controls.recording);
  const isHeld = controls.mode === "held";
  const isStopped = recording?.isCapturing === false;

  return (
    <View
      style={[
        styles.bar,
        isHeld && styles.heldBar,
        isStopped && styles.stoppedBar
      ]}
    >
      {!isHeld && (
        <IconButton
          icon="trash-outline"
          iconSize={iconSizes.row}
          label={t("voice.recorder.delete")}
          disabled={controls.isSending}
          onPress={controls.discardRecording}
        />
      )}
      {isStopped ? (
        <View accessible aria-label={t("voice.recorder.stopped")}>
          <Icon name="mic-off-outline" />
        </View>
      ) : (
        <PulsingMicrophone />
      )}
      <Text variant="label" tabular>
        {formatPlaybackTime(recording?.durationMs ?? 0)}
      </Text>
      <RecordingLevels levels={recording?.levels ?? []} isStopped={isStopped} />
      {isHeld && (
        <View style={styles.hint}>
          <Icon name="chevron-back" size={iconSizes.small} />
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {t("voice.recorder.slideToDiscard")}
          </Text>
        </View>
      )}
      {!isHeld && !isStopped && (
        <IconButton
          icon="stop-circle-outline"
          color="error"
          label={t("voice.recorder.stop")}
          onPress={controls.stopCapture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs
  },
  heldBar: { paddingLeft: spacing.md, paddingRight: spacing.lg },
  stoppedBar: { paddingRight: spacing.smPlus },
  levels: { flex: 1, overflow: "hidden", marginHorizontal: spacing.xsPlus },
  hint: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    marginLeft: spacing.lg
  }
});
