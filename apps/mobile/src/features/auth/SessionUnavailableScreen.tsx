import { useTranslation } from "react-i18next";
import { useAppServices, useForegroundEffect } from "../../app/hooks";
import { Screen, ScreenStateView } from "../../components/ui";
import { ShareLogButton } from "../diagnostics/ShareLogButton";
import { SignOutButton } from "./SignOutButton";

/** Shown when the keystore or the database cannot be opened. */
export function SessionUnavailableScreen() {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const restoreSession = () => void sessionManager.restoreSession();

  // The system can start the app in the background while the keystore is still locked.
  useForegroundEffect(restoreSession);

  return (
    <Screen>
      <ScreenStateView
        tone="error"
        icon="lock-closed-outline"
        title={t("auth.unavailable.title")}
        description={t("auth.unavailable.description")}
        action={{ label: t("common.retry"), onPress: restoreSession }}
      >
        <ShareLogButton variant="text" />
        <SignOutButton label={t("auth.unavailable.signOut")} variant="text" />
      </ScreenStateView>
    </Screen>
  );
}
