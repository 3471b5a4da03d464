import { useEffect, type PropsWithChildren } from "react";
import {
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  View
} from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useAppServices, useObservable } from "../../app/hooks";
import { LaunchScreen } from "../../app/LaunchScreen";
import { muteAnnouncements } from "../../components/ui";
import { ThemedStatusBar } from "../../theme/ThemedStatusBar";
import { UnlockPrompt } from "./UnlockPrompt";

/** Hides `children` while the app is locked. They stay mounted, so no typed text is lost. */
export function AppLockGate({ children }: PropsWithChildren) {
  const status = useObservable(useAppServices().appLock.status);
  const isHidden = status !== "unlocked";
  const isLocked = status === "locked";

  useEffect(() => {
    if (isLocked) return muteAnnouncements();
  }, [isLocked]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // A field with `autoFocus` can mount behind the lock, such as a bridge's next question.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      Keyboard.dismiss()
    );
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <>
      <View
        // Otherwise hiding the view would create it natively and reparent every screen.
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <WindowOverlay>
          <ThemedStatusBar />
          <LaunchScreen>{isLocked && <UnlockPrompt />}</LaunchScreen>
        </WindowOverlay>
      )}
    </>
  );
}

/** Draws above native modals too. iOS cannot present a modal beside an open one. */
function WindowOverlay({ children }: PropsWithChildren) {
  if (Platform.OS === "ios")
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" }
});
