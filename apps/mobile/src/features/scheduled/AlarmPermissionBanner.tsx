import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useForegroundEffect, usePlatform } from "../../app/hooks";
import { Banner, useSnackbar } from "../../components/ui";
import { BannerSlot } from "./BannerSlot";

/** Asks for Android's exact alarm permission, and renders nothing once it is granted. */
export function AlarmPermissionBanner() {
  const { t } = useTranslation();
  const { wakeAlarm } = usePlatform();
  const showSnackbar = useSnackbar();
  const permissionQuery = useQuery({
    queryKey: ["alarmPermission"],
    queryFn: () => wakeAlarm?.hasPermission() ?? true,
    gcTime: 0
  });
  useForegroundEffect(() => void permissionQuery.refetch());
  const { mutate: requestPermission } = useMutation({
    mutationFn: async () => wakeAlarm?.requestPermission(),
    onError: () => showSnackbar({ message: t("permissions.settingsFailed") }),
    onSuccess: () => permissionQuery.refetch()
  });
  if (permissionQuery.data !== false) return null;
  return (
    <BannerSlot>
      <Banner
        tone="warning"
        icon="alarm-outline"
        message={t("scheduled.alarmPermission.message")}
        action={{
          label: t("scheduled.alarmPermission.action"),
          onPress: () => requestPermission()
        }}
      />
    </BannerSlot>
  );
}
