import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue
} from "react-native-reanimated";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import { Icon, IconButton } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  shadows
} from "../../../theme";
import { DiscardGuard } from "../../../components/DiscardGuard";
import type { RecorderControls } from "./useVoiceRecorder";

const HOLD_DELAY_MS = 200;
const DISCARD_DISTANCE = 120;
const HELD_SCALE = 1.15;

/** The microphone button, which becomes the send button of a hands-free recording. */
export function RecordButton({ controls }: { controls: RecorderControls }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode } = controls;
  const slideDistance = useSharedValue(0);
  const isHolding = () =>
    mode === "held" && slideDistance.get() < DISCARD_DISTANCE;

  const gesture = usePanGesture({
    testID: "record-hold",
    enabled: mode !== "handsFree",
    activateAfterLongPress: HOLD_DELAY_MS,
    runOnJS: true,
    onActivate: () => {
      slideDistance.set(0);
      controls.startRecording("held");
    },
    onUpdate: event => {
      if (!isHolding()) return;
      const distance = clamp(-event.translationX, 0, DISCARD_DISTANCE);
      slideDistance.set(distance);
      if (distance === DISCARD_DISTANCE) controls.discardRecording();
    },
    onDeactivate: event => {
      if (isHolding() && !event.canceled) return controls.sendRecording();
      // The system cancels the gesture for a dialog or a call, and a brief hold ends before `mode` is rendered.
      controls.continueHandsFree();
    }
  });
  const heldStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -slideDistance.get() }, { scale: HELD_SCALE }]
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          {mode === null && (
            <IconButton
              icon="mic"
              label={t("voice.recorder.record")}
              variant="primary"
              onPress={() => controls.startRecording("handsFree")}
            />
          )}
          {mode === "held" && (
            <Animated.View style={[styles.heldButton, heldStyle]}>
              <Icon name="mic" size={iconSizes.bar} color="onPrimary" />
            </Animated.View>
          )}
          {mode === "handsFree" && (
            <IconButton
              icon="send"
              label={t("voice.recorder.send")}
              variant="primary"
              iconSize={iconSizes.row}
              disabled={controls.isSending}
              onPress={controls.sendRecording}
            />
          )}
        </View>
      </GestureDetector>
      <PermissionRefusedSheet
        permission="microphone"
        visible={controls.isPermissionRefused}
        onClose={controls.dismissRefusal}
      />
      <DiscardGuard
        hasInput={mode !== null}
        onDiscard={controls.discardRecording}
        title={t("voice.recorder.leaveTitle")}
        message={t("voice.recorder.leaveMessage")}
        cancelLabel={t("voice.recorder.leaveCancel")}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heldButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating
  }
}));
