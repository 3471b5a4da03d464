import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useObservable, useSession } from "../../../app/hooks";
import { IconTile, SettingsRow } from "../../../components/ui";
import { useIsRouteSelected } from "../../../navigation/split/selection";

export function TranscriptionSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { speechModel } = useObservable(useSession().preferences);
  return (
    <SettingsRow
      leading={<IconTile icon="mic-outline" tint="green" />}
      title={t("transcription.settings.title")}
      value={t(
        speechModel
          ? "transcription.settings.imported"
          : "transcription.settings.english"
      )}
      selected={useIsRouteSelected("TranscriptionSettings")}
      onPress={() => navigation.navigate("TranscriptionSettings")}
    />
  );
}
