import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile, SettingsRow } from "../../components/ui";
import { useIsRouteSelected } from "../../navigation/split/selection";
import { useFailedPushStep } from "./useFailedPushStep";

export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermissionMissing = useFailedPushStep() === "permission";
  return (
    <SettingsRow
      leading={<IconTile icon="notifications-outline" tint="amber" />}
      title={t("notifications.title")}
      value={isPermissionMissing ? t("notifications.off") : undefined}
      selected={useIsRouteSelected("NotificationSettings")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}
