import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile, SettingsGroup, SettingsRow } from "../../components/ui";

export function SecuritySettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup label={t("security.title")}>
      <SettingsRow
        leading={<IconTile icon="laptop-outline" tint="cyan" />}
        title={t("security.devices.title")}
        onPress={() => navigation.navigate("Devices")}
      />
      <SettingsRow
        leading={<IconTile icon="key-outline" tint="amber" />}
        title={t("security.backup.title")}
        onPress={() => navigation.navigate("KeyBackup")}
      />
    </SettingsGroup>
  );
}
