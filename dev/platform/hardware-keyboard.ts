import type { Subscribable } from "@sheaf/core/runtime";

export const hardwareEnterKey: Subscribable<void> = {
  subscribe(listener) {
    function handleKeyDown(event: KeyboardEvent) {
      const hasModifier =
        event.shiftKey || event.altKey || event.ctrlKey || event.metaKey;
      if (event.key !== "Enter" || hasModifier || event.isComposing) return;
      event.preventDefault();
      listener();
    }
    // React Native for Web stops key events from bubbling out of an input.
    const options = { capture: true };
    window.addEventListener("keydown", handleKeyDown, options);
    return () => window.removeEventListener("keydown", handleKeyDown, options);
  }
};
