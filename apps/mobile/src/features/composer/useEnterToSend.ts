import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useIsAppActive, usePlatform } from "../../app/hooks";

/** Returns the props of a `TextInput` in which a hardware keyboard's Enter calls `onSend`, if `canSend`. */
export function useEnterToSend(canSend: boolean, onSend: () => void) {
  const { hardwareEnterKey } = usePlatform();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isInputFocused, setIsInputFocused] = useState(false);
  // An input can keep the focus below another pane or the lock screen.
  const isListening = isInputFocused && isScreenFocused && isAppActive;

  const handleEnter = useEffectEvent(() => {
    if (canSend) onSend();
  });
  useEffect(() => {
    if (!isListening) return;
    return hardwareEnterKey.subscribe(() => handleEnter());
  }, [hardwareEnterKey, isListening]);

  return {
    onFocus: () => setIsInputFocused(true),
    onBlur: () => setIsInputFocused(false)
  };
}
