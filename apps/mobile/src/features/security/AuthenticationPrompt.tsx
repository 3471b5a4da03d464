import { useTranslation } from "react-i18next";
import { Text, TextField } from "../../components/ui";
import { describeSecurityError, isPasswordError } from "./security-errors";
import { SecurityErrorBanner } from "./SecurityErrorBanner";
import type { AuthenticatedAction } from "./useAuthenticatedAction";

/** The password field, once the homeserver has asked for it, and the action's error. */
export function AuthenticationPrompt({
  action
}: {
  action: AuthenticatedAction;
}) {
  const { t } = useTranslation();
  const isFieldError = isPasswordError(action.error);
  return (
    <>
      {action.password !== undefined && (
        <>
          <Text variant="footnote" color="textSecondary">
            {t("security.password.hint")}
          </Text>
          <TextField
            label={t("security.password.field")}
            icon="lock-closed-outline"
            value={action.password}
            error={
              isFieldError ? describeSecurityError(action.error) : undefined
            }
            readOnly={action.isPending}
            autoFocus
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            enterKeyHint="done"
            onChangeText={action.editPassword}
          />
        </>
      )}
      {!isFieldError && <SecurityErrorBanner error={action.error} />}
    </>
  );
}
