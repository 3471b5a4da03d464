import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile, SettingsRow } from "../../../components/ui";

export function ContactSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      leading={<IconTile icon="people-outline" tint="orange" />}
      title={t("contacts.settings.title")}
      onPress={() => navigation.navigate("ContactSettings")}
    />
  );
}
