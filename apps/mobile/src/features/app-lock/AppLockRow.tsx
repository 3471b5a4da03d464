import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAppServices, useObservable } from "../../app/hooks";
import { IconTile, SettingsRow } from "../../components/ui";
import { useIsRouteSelected } from "../../navigation/split/selection";

export function AppLockRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useObservable(useAppServices().appLock.isEnabled);
  return (
    <SettingsRow
      leading={<IconTile icon="lock-closed-outline" tint="green" />}
      title={t("appLock.title")}
      value={t(isEnabled ? "appLock.on" : "appLock.off")}
      selected={useIsRouteSelected("AppLock")}
      onPress={() => navigation.navigate("AppLock")}
    />
  );
}
