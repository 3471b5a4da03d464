import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile, SettingsRow } from "../../../components/ui";
import { useIsRouteSelected } from "../../../navigation/split/selection";

export function ContactSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      leading={<IconTile icon="people-outline" tint="orange" />}
      title={t("contacts.settings.title")}
      selected={useIsRouteSelected("ContactSettings")}
      onPress={() => navigation.navigate("ContactSettings")}
    />
  );
}
