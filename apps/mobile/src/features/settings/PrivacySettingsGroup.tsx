import { useTranslation } from "react-i18next";
import { useObservable, useSession } from "../../app/hooks";
import { IconTile, SettingsGroup, SwitchRow } from "../../components/ui";
import { AppLockRow } from "../app-lock/AppLockRow";

export function PrivacySettingsGroup() {
  const { t } = useTranslation();
  const { preferences } = useSession();
  const { sendsReadReceipts, sendsTypingIndicators } =
    useObservable(preferences);
  return (
    <SettingsGroup label={t("settings.privacy.title")}>
      <AppLockRow />
      <SwitchRow
        leading={<IconTile icon="checkmark-done-outline" tint="cyan" />}
        title={t("settings.privacy.readReceipts")}
        description={t("settings.privacy.readReceiptsDescription")}
        value={sendsReadReceipts}
        onValueChange={value =>
          preferences.updatePreferences({ sendsReadReceipts: value })
        }
      />
      <SwitchRow
        leading={<IconTile icon="chatbubble-ellipses-outline" tint="amber" />}
        title={t("settings.privacy.typing")}
        description={t("settings.privacy.typingDescription")}
        value={sendsTypingIndicators}
        onValueChange={value =>
          preferences.updatePreferences({ sendsTypingIndicators: value })
        }
      />
    </SettingsGroup>
  );
}
