import { useTranslation } from "react-i18next";
import { Banner } from "../../components/ui";
import type { BatteryExemption } from "../../platform/push/types";
import { useSpecialAccess } from "./useSpecialAccess";

export function BatteryBanner({ exemption }: { exemption: BatteryExemption }) {
  const { t } = useTranslation();
  const { isGranted, requestAccess } = useSpecialAccess("batteryExemption", {
    hasAccess: () => exemption.isGranted(),
    requestAccess: () => exemption.requestExemption()
  });
  if (isGranted) return null;
  return (
    <Banner
      tone="warning"
      icon="battery-half-outline"
      message={t("notifications.battery.message")}
      action={{
        label: t("notifications.battery.action"),
        onPress: requestAccess
      }}
    />
  );
}
