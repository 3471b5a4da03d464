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
import { muteAnnouncements } from "../../components/ui/announce";
import { LockScreen } from "./LockScreen";

/** Hides `children` while the app is locked. They stay mounted, so no typed text is lost. */
export function AppLockGate({ children }: PropsWithChildren) {
  const status = useObservable(useAppServices().appLock.status);
  const isHidden = status !== "unlocked";

  useEffect(() => {
    if (status !== "locked") return;
    Keyboard.dismiss();
    return muteAnnouncements();
  }, [status]);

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
          <LockScreen isLocked={status === "locked"} />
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
