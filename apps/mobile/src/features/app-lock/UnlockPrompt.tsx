import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppServices, useObservable } from "../../app/hooks";
import { Button, Text } from "../../components/ui";
import { spacing } from "../../theme";

/** Opens the system's prompt when it mounts, and again on Unlock. */
export function UnlockPrompt() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { appLock, platform, sessionManager } = useAppServices();
  const isLoading = useObservable(sessionManager.state).status === "loading";
  const [hasFailed, setHasFailed] = useState(false);

  function unlockApp() {
    appLock.unlockApp().then(
      () => setHasFailed(false),
      (error: unknown) => {
        platform.logger.warn("appLock.unlockFailed", error);
        setHasFailed(true);
        // `useAnnouncement` is muted while the app is locked.
        AccessibilityInfo.announceForAccessibility(t("appLock.failed"));
      }
    );
  }

  const unlockAutomatically = useEffectEvent(unlockApp);
  useEffect(() => {
    // An open prompt blocks the keychain, from which a loading session reads its keys.
    if (!isLoading) unlockAutomatically();
  }, [isLoading]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.prompt, { paddingBottom: insets.bottom }]}
    >
      <Text role="heading" variant="headline" align="center">
        {t("appLock.locked")}
      </Text>
      <View style={styles.button}>
        <Button
          icon="lock-open-outline"
          label={t("appLock.unlock")}
          onPress={unlockApp}
        />
      </View>
      {hasFailed && (
        <Text role="alert" variant="snippet" color="error" align="center">
          {t("appLock.failed")}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", gap: spacing.xxl, padding: spacing.xxl },
  button: { minWidth: 200 }
});
