import { useTranslation } from "react-i18next";
import { useObservable, useSession } from "../../app/hooks";
import { IconTile, SwitchRow } from "../../components/ui";

export function NotificationTextRow() {
  const { t } = useTranslation();
  const { preferences } = useSession();
  const { showsNotificationText } = useObservable(preferences);
  return (
    <SwitchRow
      leading={<IconTile icon="eye-outline" tint="purple" />}
      title={t("notifications.showText.title")}
      description={t("notifications.showText.description")}
      value={showsNotificationText}
      onValueChange={value =>
        preferences.updatePreferences({ showsNotificationText: value })
      }
    />
  );
}
