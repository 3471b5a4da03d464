import type { BackupStatus, RecoveryOptions } from "@sheaf/core/crypto";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  useIsServerReachable,
  useObservable,
  useSession
} from "../../app/hooks";
import { Banner, Button, Text, useSnackbar } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { BackupStatusCard } from "./BackupStatusCard";
import { useBackupOverview } from "./security-queries";
import { SecurityErrorBanner } from "./SecurityErrorBanner";
import { SecurityPage } from "./SecurityPage";
import { SetUpBackupButton } from "./SetUpBackupButton";

export function KeyBackupScreen({ navigation }: RootScreenProps<"KeyBackup">) {
  const { t } = useTranslation();
  const query = useBackupOverview();
  const isReachable = useIsServerReachable();

  function renderKeyActions({ state }: BackupStatus, options: RecoveryOptions) {
    if (!options.canCreateRecoveryKey) {
      return (
        <>
          {options.hasRecoveryKey && (
            <Button
              label={t("security.verifyDevice.enterKey")}
              variant={state === "on" ? "secondary" : "primary"}
              disabled={!isReachable}
              onPress={() => navigation.navigate("EnterRecoveryKey")}
            />
          )}
          <Button
            label={t("security.verifyDevice.reset")}
            variant="text"
            compact
            disabled={!isReachable}
            onPress={() =>
              navigation.navigate("CreateRecoveryKey", { mode: "reset" })
            }
          />
        </>
      );
    }
    if (state !== "on") return <SetUpBackupButton options={options} />;
    if (!options.hasRecoveryKey) {
      return (
        <>
          <Banner
            tone="warning"
            icon="key-outline"
            message={t("security.errors.noRecoveryKey")}
          />
          <SetUpBackupButton options={options} />
        </>
      );
    }
    return (
      <Button
        label={t("security.backup.changeKey")}
        variant="secondary"
        disabled={!isReachable}
        onPress={() =>
          navigation.navigate("CreateRecoveryKey", { mode: "change" })
        }
      />
    );
  }

  return (
    <SecurityPage
      title={t("security.backup.title")}
      errorTitle={t("security.backup.loadFailed")}
      query={query}
      placeholderCount={1}
    >
      {({ status, options }) => (
        <>
          <BackupStatusCard status={status} />
          {status.state === "on" && <RestoreButton />}
          {renderKeyActions(status, options)}
          <Text variant="footnote" color="textSecondary" align="center">
            {t("security.backup.explanation")}
          </Text>
        </>
      )}
    </SecurityPage>
  );
}

function RestoreButton() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { backup } = useSession().security;
  const isReachable = useIsServerReachable();
  const isRestoring = useObservable(backup.restoreProgress) !== null;
  const restoreMutation = useMutation({
    mutationFn: () => backup.restoreKeys(),
    onSuccess: count =>
      showSnackbar({ message: t("security.backup.restored", { count }) })
  });
  return (
    <>
      <SecurityErrorBanner error={restoreMutation.error} />
      <Button
        label={t("security.backup.restore")}
        busy={isRestoring}
        disabled={!isReachable}
        onPress={() => restoreMutation.mutate()}
      />
    </>
  );
}
