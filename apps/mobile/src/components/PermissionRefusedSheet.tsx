import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform } from "../app/hooks";
import type { PermissionName } from "../platform/permissions";
import { ConfirmationSheet, useSnackbar } from "./ui";

interface PermissionRefusedSheetProps {
  permission: PermissionName | "notifications";
  visible: boolean;
  onClose: () => void;
}

/** Says why the app needs `permission`, and leads to the system settings. */
export function PermissionRefusedSheet({
  permission,
  visible,
  onClose
}: PermissionRefusedSheetProps) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const showSnackbar = useSnackbar();
  const settingsMutation = useMutation({
    mutationFn: () => permissions.openSettings(),
    onError: () => showSnackbar({ message: t("permissions.settingsFailed") }),
    onSettled: onClose
  });
  return (
    <ConfirmationSheet
      visible={visible}
      title={t(`permissions.${permission}.title`)}
      message={t(`permissions.${permission}.reason`)}
      confirmLabel={t("permissions.openSettings")}
      cancelLabel={t("permissions.notNow")}
      onConfirm={() => settingsMutation.mutate()}
      onClose={onClose}
    />
  );
}
