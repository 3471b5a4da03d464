import { useNavigation } from "@react-navigation/native";
import type { RecoveryOptions } from "@sheaf/core/crypto";
import { useTranslation } from "react-i18next";
import { useIsServerReachable } from "../../app/hooks";
import { Button } from "../../components/ui";

/** Setup issues a new recovery key, so an account that has one is told that it will be replaced. */
export function SetUpBackupButton({ options }: { options: RecoveryOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReachable = useIsServerReachable();
  const mode = options.hasRecoveryKey ? "change" : "setUp";
  return (
    <Button
      label={t("security.backup.setUp")}
      disabled={!isReachable}
      onPress={() => navigation.navigate("CreateRecoveryKey", { mode })}
    />
  );
}
