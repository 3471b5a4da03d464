import { useTranslation } from "react-i18next";
import { Screen, ScreenStateView } from "../components/ui";
import { ShareLogButton } from "../features/diagnostics/ShareLogButton";
import { SessionProvider } from "./SessionProvider";

/** Offers the log, because an error that recurs can make Settings unreachable. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <SessionProvider session={null}>
      <Screen>
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={t("app.crash.title")}
          description={t("app.crash.description")}
          action={{ label: t("app.crash.action"), onPress: onRetry }}
        >
          <ShareLogButton variant="text" />
        </ScreenStateView>
      </Screen>
    </SessionProvider>
  );
}
