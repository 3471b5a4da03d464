import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../app/hooks";
import { PermissionRefusedSheet } from "../../components/PermissionRefusedSheet";
import { Banner } from "../../components/ui";

export function PermissionBanner() {
  const { t } = useTranslation();
  const { localNotifications } = usePlatform();
  const { push } = useSession();
  const requestMutation = useMutation({
    mutationFn: () => localNotifications.requestPermission(),
    onSuccess: () => push.updateRegistration()
  });
  return (
    <>
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        message={t("notifications.permission.message")}
        action={{
          label: t("notifications.permission.action"),
          onPress: () => requestMutation.mutate()
        }}
      />
      <PermissionRefusedSheet
        permission="notifications"
        visible={requestMutation.data === false || requestMutation.isError}
        onClose={requestMutation.reset}
      />
    </>
  );
}
