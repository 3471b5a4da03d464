import { SignInError, type SignInFailure } from "@sheaf/core/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, DetailsDisclosure } from "../../components/ui";
import { formatDuration } from "../../i18n";
import { getSignInFailure } from "./useSignIn";

/** The failures whose message cannot name the exact cause. */
const FAILURES_WITH_DETAILS: SignInFailure[] = [
  "unreachable",
  "ssoFailed",
  "serverError"
];

export function SignInErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const failure = getSignInFailure(error);
  // The first is shown under the password field, and the second is the user's own choice.
  if (failure === "wrongCredentials" || failure === "ssoCancelled") return null;

  const message =
    error instanceof SignInError && error.retryAfterMs !== null
      ? t("auth.retryDelay", { duration: formatDuration(error.retryAfterMs) })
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
