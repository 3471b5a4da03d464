import type { Subscribable } from "@sheaf/core/runtime";
import type { Spec } from "../../specs/NativeHardwareKeyboard";

export function createHardwareEnterKey(
  nativeKeyboard: Spec
): Subscribable<void> {
  // The next input can gain the focus before the previous one loses it.
  let subscriberCount = 0;
  function changeSubscriberCount(difference: number) {
    subscriberCount += difference;
    nativeKeyboard.setEnterCaptured(subscriberCount > 0);
  }

  return {
    subscribe(listener) {
      const subscription = nativeKeyboard.onEnterPress(listener);
      changeSubscriberCount(1);
      return () => {
        subscription.remove();
        changeSubscriberCount(-1);
      };
    }
  };
}
