import type { SignInFailure } from "@sheaf/core/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, DetailsDisclosure } from "../../components/ui";
import { i18n } from "../../i18n";
import { getRetryAfterMs, getSignInFailure } from "./useSignIn";

/** The failures whose message cannot name the exact cause. */
const FAILURES_WITH_DETAILS: SignInFailure[] = [
  "unreachable",
  "ssoFailed",
  "serverError"
];

/** Rounds up, so that an attempt after the named time is not refused again. */
function describeRetryDelay(retryAfterMs: number): string {
  const seconds = Math.ceil(retryAfterMs / 1000);
  return seconds < 60
    ? i18n.t("auth.retryDelay.seconds", { count: seconds })
    : i18n.t("auth.retryDelay.minutes", { count: Math.ceil(seconds / 60) });
}

export function SignInErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const failure = getSignInFailure(error);
  // The first is shown under the password field, and the second is the user's own choice.
  if (failure === "wrongCredentials" || failure === "ssoCancelled") return null;

  const retryAfterMs = getRetryAfterMs(error);
  const message =
    retryAfterMs !== null
      ? describeRetryDelay(retryAfterMs)
      : t(`auth.signInFailures.${failure}`);
  return (
    <View>
      <Banner tone="error" icon="alert-circle-outline" message={message} />
      {FAILURES_WITH_DETAILS.includes(failure) && (
        <DetailsDisclosure details={error.message} />
      )}
    </View>
  );
}
