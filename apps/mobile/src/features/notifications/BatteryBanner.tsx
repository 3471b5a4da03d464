import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useForegroundEffect } from "../../app/hooks";
import { Banner, useSnackbar } from "../../components/ui";
import type { BatteryExemption } from "../../platform/push/types";

export function BatteryBanner({ exemption }: { exemption: BatteryExemption }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { data: isGranted = true, refetch } = useQuery({
    queryKey: ["batteryExemption"],
    queryFn: () => exemption.isGranted(),
    gcTime: 0
  });
  useForegroundEffect(() => void refetch());
  const requestMutation = useMutation({
    mutationFn: () => exemption.requestExemption(),
    onSuccess: () => refetch(),
    onError: () => showSnackbar({ message: t("permissions.settingsFailed") })
  });
  if (isGranted) return null;
  return (
    <Banner
      tone="warning"
      icon="battery-half-outline"
      message={t("notifications.battery.message")}
      action={{
        label: t("notifications.battery.action"),
        onPress: () => requestMutation.mutate()
      }}
    />
  );
}
