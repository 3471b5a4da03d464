import { useTranslation } from "react-i18next";
import { usePlatform } from "../../app/hooks";
import { Banner, BannerSlot } from "../../components/ui";
import { useSpecialAccess } from "../notifications/useSpecialAccess";

/** Asks for Android's exact alarm permission, and renders nothing once it is granted. */
export function AlarmPermissionBanner({
  subject
}: {
  subject: "messages" | "reminders";
}) {
  const { t } = useTranslation();
  const { wakeAlarm } = usePlatform();
  const { isGranted, requestAccess } = useSpecialAccess("exactAlarms", {
    hasAccess: async () => wakeAlarm?.hasPermission() ?? true,
    requestAccess: async () => wakeAlarm?.requestPermission()
  });
  if (isGranted) return null;
  return (
    <BannerSlot>
      <Banner
        tone="warning"
        icon="alarm-outline"
        message={t(`scheduled.alarmPermission.${subject}`)}
        action={{
          label: t("scheduled.alarmPermission.action"),
          onPress: requestAccess
        }}
      />
    </BannerSlot>
  );
}
