import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppServices, useObservable } from "../../app/hooks";
import { Button, Logo, Text } from "../../components/ui";
import { createThemedStyles, spacing } from "../../theme";

const LOGO_SIZE = 96;

/** The logo is centred as on the launch screen, and does not move when the prompt appears. */
export function LockScreen({ isLocked }: { isLocked: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.half} />
      <Logo size={LOGO_SIZE} />
      <View style={styles.half}>{isLocked && <UnlockPrompt />}</View>
    </View>
  );
}

function UnlockPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    backgroundColor: colors.screenBackground
  },
  half: { flex: 1, alignSelf: "stretch" },
  prompt: { alignItems: "center", gap: spacing.xxl, padding: spacing.xxl },
  button: { minWidth: 200 }
}));
