import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile, SettingsGroup, SettingsRow } from "../../components/ui";
import { useIsRouteSelected } from "../../navigation/split/selection";

export function SecuritySettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup label={t("security.title")}>
      <SettingsRow
        leading={<IconTile icon="laptop-outline" tint="cyan" />}
        title={t("security.devices.title")}
        selected={useIsRouteSelected("Devices")}
        onPress={() => navigation.navigate("Devices")}
      />
      <SettingsRow
        leading={<IconTile icon="key-outline" tint="amber" />}
        title={t("security.backup.title")}
        selected={useIsRouteSelected("KeyBackup")}
        onPress={() => navigation.navigate("KeyBackup")}
      />
    </SettingsGroup>
  );
}
