import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices, useObservable } from "../../app/hooks";
import {
  Icon,
  IconTile,
  ModalSheet,
  SettingsRow,
  SheetOption,
  type IconName
} from "../../components/ui";
import { APPEARANCE_MODES, type AppearanceMode } from "../../theme/appearance";

const MODE_ICONS: Record<AppearanceMode, IconName> = {
  system: "phone-portrait-outline",
  light: "sunny-outline",
  dark: "moon-outline"
};

export function AppearanceRow() {
  const { t } = useTranslation();
  const { appearance } = useAppServices();
  const currentMode = useObservable(appearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectMode(mode: AppearanceMode) {
    appearance.setValue(mode);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SettingsRow
        leading={<IconTile icon="contrast-outline" tint="purple" />}
        title={t("settings.appearance.title")}
        value={t(`settings.appearance.${currentMode}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        visible={isSheetVisible}
        title={t("settings.appearance.title")}
        onClose={() => setIsSheetVisible(false)}
      >
        {APPEARANCE_MODES.map(mode => (
          <SheetOption
            key={mode}
            label={t(`settings.appearance.${mode}`)}
            leading={<Icon name={MODE_ICONS[mode]} />}
            selected={mode === currentMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </ModalSheet>
    </>
  );
}
