import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { OnboardingLayout } from "../../components/onboarding";
import { Banner, Button, Checkbox, useSnackbar } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { AuthenticationPrompt } from "./AuthenticationPrompt";
import { RecoveryKeyBlock } from "./RecoveryKeyBlock";
import { UnreachableBanner } from "./UnreachableBanner";
import { useAuthenticatedAction } from "./useAuthenticatedAction";

/** Explains what a new recovery key changes, creates it, and shows it once. */
export function CreateRecoveryKeyScreen({
  navigation,
  route
}: RootScreenProps<"CreateRecoveryKey">) {
  const { mode } = route.params;
  const isReset = mode === "reset";
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { recovery } = useSession().security;
  const [isResetAcknowledged, setIsResetAcknowledged] = useState(false);
  const [recoveryKey, setRecoveryKey] = useState<string>();
  const [isKeySaved, setIsKeySaved] = useState(false);
  const action = useAuthenticatedAction<string>(
    isReset ? recovery.resetIdentity : recovery.createRecoveryKey,
    setRecoveryKey
  );
  const goBack = () => navigation.goBack();

  usePreventRemove(
    action.isPending || (recoveryKey !== undefined && !isKeySaved),
    () => showSnackbar({ message: t("security.saveKey.reminder") })
  );

  if (recoveryKey !== undefined) {
    return (
      <OnboardingLayout
        title={t("security.saveKey.title")}
        description={t("security.saveKey.description")}
      >
        <RecoveryKeyBlock recoveryKey={recoveryKey} />
        <Checkbox
          label={t("security.saveKey.confirm")}
          checked={isKeySaved}
          onChange={setIsKeySaved}
        />
        <Button
          label={t("security.done")}
          disabled={!isKeySaved}
          onPress={goBack}
        />
      </OnboardingLayout>
    );
  }
  return (
    <OnboardingLayout
      title={t(`security.createKey.${mode}.title`)}
      description={t(`security.createKey.${mode}.description`)}
      footer={
        <Button
          label={t("common.cancel")}
          variant="text"
          disabled={action.isPending}
          onPress={goBack}
        />
      }
    >
      <UnreachableBanner />
      <Banner
        tone={isReset ? "error" : "warning"}
        icon={isReset ? "warning-outline" : "key-outline"}
        message={t(`security.createKey.${mode}.warning`)}
      />
      {isReset && (
        <Checkbox
          label={t("security.createKey.acknowledgeReset")}
          checked={isResetAcknowledged}
          onChange={setIsResetAcknowledged}
        />
      )}
      <AuthenticationPrompt action={action} />
      <Button
        label={t(`security.createKey.${mode}.submit`)}
        variant={isReset ? "destructive" : "primary"}
        busy={action.isPending}
        disabled={!action.canSubmit || (isReset && !isResetAcknowledged)}
        onPress={action.submitAction}
      />
    </OnboardingLayout>
  );
}
