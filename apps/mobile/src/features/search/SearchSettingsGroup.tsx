import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useObservable, useSession } from "../../app/hooks";
import { IconTile, SettingsGroup, SettingsRow } from "../../components/ui";
import { useIsRouteSelected } from "../../navigation/split/selection";

export function SearchSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { aiEnabled } = useObservable(useSession().replySuggestions.settings);
  return (
    <SettingsGroup label={t("search.index.settingsGroup")}>
      <SettingsRow
        leading={<IconTile icon="search-outline" tint="blue" />}
        title={t("search.index.title")}
        selected={useIsRouteSelected("SearchIndex")}
        onPress={() => navigation.navigate("SearchIndex")}
      />
      <SettingsRow
        leading={<IconTile icon="sparkles-outline" tint="purple" />}
        title={t("ai.title")}
        value={t(aiEnabled ? "ai.on" : "ai.off")}
        selected={useIsRouteSelected("AiSettings")}
        onPress={() => navigation.navigate("AiSettings")}
      />
    </SettingsGroup>
  );
}
