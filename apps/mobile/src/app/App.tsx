import type { SessionManager } from "@sheaf/core/session";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider
} from "react-native-safe-area-context";
import { i18n } from "../i18n";
import type { AppPlatform } from "../platform/types";
import { createAppearanceSetting } from "../theme/appearance";
import { ThemeProvider } from "../theme/ThemeProvider";
import { AppServicesContext, type AppServices } from "./contexts";
import { ErrorBoundary } from "./ErrorBoundary";
import { useObservable } from "./hooks";
import { SessionRouter } from "./SessionRouter";

interface AppProps {
  platform: AppPlatform;
  /**
   * One per process. Android mounts the app again when it recreates the activity,
   * and only a shared manager closes the old session before it opens the next.
   */
  sessionManager: SessionManager;
}

/** The props are read once, on mount. */
export function App({ platform, sessionManager }: AppProps) {
  const [services] = useState<AppServices>(() => ({
    platform,
    sessionManager,
    appearance: createAppearanceSetting(platform.settingsStore)
  }));
  const appearanceMode = useObservable(services.appearance);

  useEffect(() => {
    void services.sessionManager.restoreSession();
    return () => {
      services.sessionManager
        .closeSession()
        .catch(error =>
          services.platform.logger.error("session.closeFailed", error)
        );
    };
  }, [services]);

  useEffect(() => {
    services.platform.setColorScheme(
      appearanceMode === "system" ? "auto" : appearanceMode
    );
  }, [services, appearanceMode]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider mode={appearanceMode}>
                <ErrorBoundary logger={platform.logger}>
                  <SessionRouter />
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
