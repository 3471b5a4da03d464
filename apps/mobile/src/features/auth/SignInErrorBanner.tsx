import { SignInError } from "@sheaf/core/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, DetailsDisclosure } from "../../components/ui";
import { formatDuration } from "../../i18n";
import { getSignInFailure } from "./useSignIn";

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
      <DetailsDisclosure details={error.message} />
    </View>
  );
}
