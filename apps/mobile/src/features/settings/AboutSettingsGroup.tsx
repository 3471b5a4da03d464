import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile, SettingsGroup, SettingsRow } from "../../components/ui";
import { useIsRouteSelected } from "../../navigation/split/selection";

export function AboutSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup label={t("settings.about")}>
      <SettingsRow
        leading={<IconTile icon="document-text-outline" tint="purple" />}
        title={t("licenses.title")}
        selected={useIsRouteSelected("Licenses")}
        onPress={() => navigation.navigate("Licenses")}
      />
      <SettingsRow
        leading={<IconTile icon="pulse-outline" tint="amber" />}
        title={t("diagnostics.title")}
        selected={useIsRouteSelected("DiagnosticLog")}
        onPress={() => navigation.navigate("DiagnosticLog")}
      />
    </SettingsGroup>
  );
}
