import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices, useObservable } from "../../app/hooks";
import {
  Banner,
  IconTile,
  ModalSheet,
  PageContent,
  Screen,
  SettingsGroup,
  SettingsRow,
  SheetOption,
  StackHeader,
  SwitchRow
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { NotificationTextRow } from "../notifications/NotificationTextRow";
import { LOCK_DELAYS_MINUTES } from "./app-lock";

export function AppLockScreen({ navigation }: RootScreenProps<"AppLock">) {
  const { t } = useTranslation();
  const { appLock } = useAppServices();
  const isEnabled = useObservable(appLock.isEnabled);
  const enableMutation = useMutation({ mutationFn: appLock.setEnabled });

  return (
    <Screen>
      <StackHeader
        title={t("appLock.title")}
        onBack={() => navigation.goBack()}
      />
      <PageContent>
        <SettingsGroup footer={t("appLock.note")}>
          <SwitchRow
            leading={<IconTile icon="lock-closed-outline" tint="green" />}
            title={t("appLock.switch")}
            description={t("appLock.switchDescription")}
            value={isEnabled}
            onValueChange={value => {
              if (!enableMutation.isPending) enableMutation.mutate(value);
            }}
          />
          {isEnabled && <DelayRow />}
        </SettingsGroup>
        {enableMutation.data === "noScreenLock" && (
          <Banner
            tone="warning"
            icon="warning-outline"
            message={t("appLock.noScreenLock")}
          />
        )}
        {enableMutation.isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t("appLock.failed")}
          />
        )}
        {isEnabled && (
          <SettingsGroup
            label={t("notifications.title")}
            footer={t("appLock.notificationNote")}
          >
            <NotificationTextRow />
          </SettingsGroup>
        )}
      </PageContent>
    </Screen>
  );
}

function DelayRow() {
  const { t } = useTranslation();
  const { appLock } = useAppServices();
  const delayMinutes = useObservable(appLock.delayMinutes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectDelay(minutes: number) {
    appLock.setDelay(minutes);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SettingsRow
        leading={<IconTile icon="timer-outline" tint="amber" />}
        title={t("appLock.delayTitle")}
        value={t("appLock.delay", { count: delayMinutes })}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        visible={isSheetVisible}
        title={t("appLock.delaySheetTitle")}
        onClose={() => setIsSheetVisible(false)}
      >
        {LOCK_DELAYS_MINUTES.map(minutes => (
          <SheetOption
            key={minutes}
            label={t("appLock.delay", { count: minutes })}
            selected={minutes === delayMinutes}
            onPress={() => selectDelay(minutes)}
          />
        ))}
      </ModalSheet>
    </>
  );
}
