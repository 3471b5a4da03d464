import { createSessionManager } from "@sheaf/core/session";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider
} from "react-native-safe-area-context";
import { SnackbarProvider } from "../components/ui";
import { i18n } from "../i18n";
import type { AppPlatform } from "../platform/types";
import { createAppearanceSetting } from "../theme/appearance";
import { ThemeProvider } from "../theme/ThemeProvider";
import { AppServicesContext, type AppServices } from "./contexts";
import { ErrorBoundary } from "./ErrorBoundary";
import { useObservable } from "./hooks";
import { SessionRouter } from "./SessionRouter";

function createAppServices(platform: AppPlatform): AppServices {
  return {
    platform,
    sessionManager: createSessionManager(platform),
    appearance: createAppearanceSetting(platform.settingsStore)
  };
}

/** `platform` is read once, on mount. */
export function App({ platform }: { platform: AppPlatform }) {
  const [services] = useState(() => createAppServices(platform));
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
                  <SnackbarProvider>
                    <SessionRouter />
                  </SnackbarProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
