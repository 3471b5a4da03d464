import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useObservable, useSession } from "../../app/hooks";
import type { BannerProps } from "../../components/ui";
import { useFailedPushStep } from "./useFailedPushStep";

/** The inbox banner that offers notifications, until the user has opened their settings. */
export function useNotificationPrompt(): BannerProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = useObservable(useSession().preferences);
  const isPermissionMissing = useFailedPushStep() === "permission";
  if (!isPermissionMissing || preferences.hasSeenNotificationSettings)
    return null;
  return {
    tone: "info",
    icon: "notifications-outline",
    message: t("notifications.prompt.message"),
    action: {
      label: t("notifications.prompt.action"),
      onPress: () => navigation.navigate("NotificationSettings")
    }
  };
}
