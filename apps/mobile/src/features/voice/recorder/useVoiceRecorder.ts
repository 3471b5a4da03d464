import { useFocusEffect } from "@react-navigation/native";
import type { VoiceRecorder } from "@sheaf/core/audio";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { usePlatform, useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";
import type {
  ComposerActionProps,
  Destination
} from "../../composer/destination";
import { describeSendError } from "../../composer/send-errors";

/** `held` ends when the finger lifts. `handsFree` has its own Delete and Send buttons. */
export type RecorderMode = "held" | "handsFree";

export interface RecorderControls extends Pick<
  VoiceRecorder,
  "recording" | "stopCapture"
> {
  /** Null while there is no recording. */
  mode: RecorderMode | null;
  isSending: boolean;
  isPermissionRefused: boolean;
  startRecording: (mode: RecorderMode) => void;
  continueHandsFree: () => void;
  sendRecording: () => void;
  discardRecording: () => void;
  dismissRefusal: () => void;
}

/** A recorder whose microphone is off while the screen is covered, and whose file ends with the component. */
export function useScreenRecorder(): VoiceRecorder {
  const [recorder] = useState(useSession().voice.createRecorder);
  useFocusEffect(useCallback(() => recorder.stopCapture, [recorder]));
  useEffect(() => recorder.closeRecorder, [recorder]);
  return recorder;
}

export function useVoiceRecorder(
  recorder: VoiceRecorder,
  { destination, onBlocked, onQueued }: ComposerActionProps
): RecorderControls {
  const { t } = useTranslation();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  // A merge replaces the composer. The recording then stops, and waits in the new one.
  const [mode, setMode] = useState<RecorderMode | null>(
    recorder.recording.getValue() ? "handsFree" : null
  );
  useEffect(() => recorder.stopCapture, [recorder]);

  useEffect(() => {
    recorder.restoreDraft(destination.roomId).then(
      isRestored => {
        if (isRestored) setMode("handsFree");
      },
      (error: unknown) => platform.logger.warn("voice.restoreFailed", error)
    );
  }, [recorder, destination.roomId, platform]);

  const startMutation = useMutation({
    mutationFn: () =>
      recorder.startRecording(destination.roomId, () =>
        platform.permissions.requestPermission("microphone")
      ),
    onError: () => showSnackbar({ message: t("voice.recorder.startFailed") }),
    onSettled: hasStarted => {
      if (!hasStarted) setMode(null);
    }
  });

  const sendMutation = useMutation({
    mutationFn: (shownDestination: Destination) =>
      recorder.sendRecording(shownDestination),
    onSuccess: result => {
      setMode(null);
      if (result === "queued") onQueued();
      else showSnackbar({ message: t("voice.recorder.tooShort") });
    },
    onError: (error, { network }) =>
      showSnackbar({ message: describeSendError(error, network) })
  });

  const continueHandsFree = () => setMode(current => current && "handsFree");

  return {
    mode,
    recording: recorder.recording,
    isSending: sendMutation.isPending,
    isPermissionRefused: startMutation.data === false,
    stopCapture: recorder.stopCapture,
    continueHandsFree,
    dismissRefusal: startMutation.reset,

    startRecording(newMode) {
      if (destination.status === "blocked") return onBlocked();
      platform.triggerHaptic("medium");
      Keyboard.dismiss();
      setMode(newMode);
      startMutation.mutate();
    },

    sendRecording() {
      // A recording that cannot be sent stays, so that the user can pick another network.
      continueHandsFree();
      if (destination.status === "ready")
        return sendMutation.mutate(destination);
      recorder.stopCapture();
      onBlocked();
    },

    discardRecording() {
      platform.triggerHaptic("warning");
      setMode(null);
      recorder.discardRecording();
    }
  };
}
