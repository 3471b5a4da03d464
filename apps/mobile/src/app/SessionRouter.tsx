import { SessionExpiredScreen } from "../features/auth/SessionExpiredScreen";
import { SessionUnavailableScreen } from "../features/auth/SessionUnavailableScreen";
import { AuthNavigator } from "../navigation/AuthNavigator";
import { RootNavigator } from "../navigation/RootNavigator";
import { useAppServices, useObservable } from "./hooks";
import { LaunchScreen } from "./LaunchScreen";
import { SessionProvider } from "./SessionProvider";

/** Each state has its own key, so that no cached query or screen state outlives it. */
export function SessionRouter() {
  const state = useObservable(useAppServices().sessionManager.state);
  if (state.status === "signedIn") {
    const { userId, deviceId } = state.session.account;
    return (
      <SessionProvider key={`${userId} ${deviceId}`} session={state.session}>
        <RootNavigator />
      </SessionProvider>
    );
  }
  return (
    <SessionProvider key={state.status} session={null}>
      {state.status === "loading" && <LaunchScreen />}
      {state.status === "unavailable" && <SessionUnavailableScreen />}
      {state.status === "signedOut" && <AuthNavigator />}
      {state.status === "expired" && (
        <SessionExpiredScreen account={state.account} />
      )}
    </SessionProvider>
  );
}
