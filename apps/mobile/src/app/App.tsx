import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider
} from "react-native-safe-area-context";
import { AppLockGate } from "../features/app-lock/AppLockGate";
import { i18n } from "../i18n";
import { ThemeProvider } from "../theme/ThemeProvider";
import type { AppServices } from "./app-services";
import { AppServicesContext } from "./contexts";
import { CrashScreen } from "./CrashScreen";
import { ErrorBoundary } from "./ErrorBoundary";
import { useObservable } from "./hooks";
import { SessionRouter } from "./SessionRouter";

/** `services` outlives the component, which Android mounts again with each new activity. */
export function App({ services }: { services: AppServices }) {
  const { platform, openUrl } = services;
  const appearanceMode = useObservable(services.appearance);

  useEffect(() => {
    platform.incomingUrls
      .getInitialUrl()
      .then(url => {
        if (url) openUrl(url);
      })
      .catch(error => platform.logger.warn("link.readFailed", error));
  }, [platform, openUrl]);

  useEffect(() => {
    platform.setColorScheme(
      appearanceMode === "system" ? "auto" : appearanceMode
    );
  }, [platform, appearanceMode]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider mode={appearanceMode}>
                <AppLockGate>
                  <ErrorBoundary
                    logger={platform.logger}
                    Fallback={CrashScreen}
                  >
                    <SessionRouter />
                  </ErrorBoundary>
                </AppLockGate>
              </ThemeProvider>
            </I18nextProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
