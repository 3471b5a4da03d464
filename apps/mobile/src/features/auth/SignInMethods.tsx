import type { Homeserver } from "@sheaf/core/session";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useObservable, usePlatform } from "../../app/hooks";
import { Banner, Button, Text } from "../../components/ui";
import { createThemedStyles, spacing } from "../../theme";
import { PasswordForm } from "./PasswordForm";
import { SignInErrorBanner } from "./SignInErrorBanner";
import { getRetryAfterMs, getSignInFailure, useSignIn } from "./useSignIn";

interface SignInMethodsProps {
  homeserver: Homeserver;
  initialUsername?: string;
}

/** The password form, the SSO button or both, as `homeserver` offers them. */
export function SignInMethods({
  homeserver,
  initialUsername = ""
}: SignInMethodsProps) {
  const { t } = useTranslation();
  const isOnline = useObservable(usePlatform().connectivity);
  const signIn = useSignIn(homeserver);
  const { supportsPassword, supportsSso } = homeserver;
  const pendingMethod = signIn.isPending ? signIn.variables.method : null;
  const rateLimitedMethod =
    getRetryAfterMs(signIn.error) === null ? null : signIn.variables?.method;
  const failure = signIn.error && getSignInFailure(signIn.error);

  function clearError() {
    if (signIn.isError) signIn.reset();
  }

  return (
    <>
      {!isOnline && (
        <Banner
          // A neutral banner would look like one of the fields.
          tone="warning"
          icon="cloud-offline-outline"
          message={t("connection.offline")}
        />
      )}
      {isOnline && signIn.error && <SignInErrorBanner error={signIn.error} />}
      {supportsPassword ? (
        <PasswordForm
          initialUsername={initialUsername}
          error={
            failure === "wrongCredentials"
              ? t("auth.signInFailures.wrongCredentials")
              : undefined
          }
          busy={pendingMethod === "password"}
          disabled={
            !isOnline ||
            pendingMethod === "sso" ||
            rateLimitedMethod === "password"
          }
          onEdit={clearError}
          onSubmit={(username, password) =>
            signIn.mutate({ method: "password", username, password })
          }
        />
      ) : (
        <Text variant="footnote" color="textSecondary">
          {t("auth.signIn.ssoOnly")}
        </Text>
      )}
      {supportsPassword && supportsSso && <MethodDivider />}
      {supportsSso && (
        <Button
          label={t("auth.signIn.sso")}
          icon="key-outline"
          variant={supportsPassword ? "secondary" : "primary"}
          busy={pendingMethod === "sso"}
          disabled={
            !isOnline ||
            pendingMethod === "password" ||
            rateLimitedMethod === "sso"
          }
          onPress={() => signIn.mutate({ method: "sso" })}
        />
      )}
    </>
  );
}

function MethodDivider() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="footnote" color="textTertiary">
        {t("auth.signIn.or")}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginVertical: -spacing.xs
  },
  line: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.listSeparator
  }
}));
