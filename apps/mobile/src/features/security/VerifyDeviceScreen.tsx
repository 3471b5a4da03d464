import { useTranslation } from "react-i18next";
import { useIsServerReachable } from "../../app/hooks";
import { OnboardingLayout } from "../../components/onboarding";
import { Banner, BusyLine, Button } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { RestoreProgressBar } from "./RestoreProgressBar";
import { useIsDeviceVerified, useRecoveryOptions } from "./security-queries";
import { SetUpBackupButton } from "./SetUpBackupButton";
import { StatusIcon } from "./StatusIcon";
import { UnreachableBanner } from "./UnreachableBanner";
import { useVerificationPrompt } from "./useVerificationPrompt";
import { VerificationMethods } from "./VerificationMethods";

export function VerifyDeviceScreen({
  navigation
}: RootScreenProps<"VerifyDevice">) {
  const { t } = useTranslation();
  const isVerified = useIsDeviceVerified();
  const isReachable = useIsServerReachable();
  const { data: options, isFetching, isError, refetch } = useRecoveryOptions();
  const { dismissPrompt } = useVerificationPrompt();

  function leaveScreen() {
    dismissPrompt();
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace("Tabs");
  }

  function renderOptions() {
    if (!isReachable) return <VerificationMethods />;
    if (options?.needsSetup) return <SetUpBackupButton options={options} />;
    if (options) return <VerificationMethods options={options} />;
    if (isFetching || !isError)
      return <BusyLine label={t("security.verifyDevice.checking")} />;
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t("security.verifyDevice.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    );
  }

  if (isVerified) {
    return (
      <OnboardingLayout
        title={t("security.verifyDevice.verifiedTitle")}
        description={t("security.verifyDevice.verifiedDescription")}
      >
        <StatusIcon icon="shield-checkmark" tone="success" shape="circle" />
        <RestoreProgressBar />
        <Button
          label={t("security.verifyDevice.continue")}
          onPress={leaveScreen}
        />
      </OnboardingLayout>
    );
  }
  return (
    <OnboardingLayout
      title={t("security.verifyDevice.title")}
      description={t(
        options?.needsSetup
          ? "security.verifyDevice.newAccount"
          : "security.verifyDevice.description"
      )}
      footer={
        <Button
          label={t("security.verifyDevice.skip")}
          variant="text"
          onPress={leaveScreen}
        />
      }
    >
      <UnreachableBanner />
      {renderOptions()}
    </OnboardingLayout>
  );
}
