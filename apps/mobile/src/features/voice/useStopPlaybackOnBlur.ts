import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useSession } from "../../app/hooks";

/** No other screen has a control to stop a voice message. */
export function useStopPlaybackOnBlur(): void {
  const { voice } = useSession();
  useFocusEffect(useCallback(() => voice.stopPlayback, [voice]));
}
