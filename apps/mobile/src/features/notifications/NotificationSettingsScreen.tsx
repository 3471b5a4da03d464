import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useObservable, usePlatform, useSession } from "../../app/hooks";
import {
  IconTile,
  PageContent,
  Screen,
  SettingsGroup,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { CompactRow } from "../../components/CompactRow";
import { BatteryBanner } from "./BatteryBanner";
import { NotificationTextRow } from "./NotificationTextRow";
import { PermissionBanner } from "./PermissionBanner";
import { PushModeGroups } from "./PushModeGroups";
import { SelfTest } from "./SelfTest";
import { useFailedPushStep } from "./useFailedPushStep";

export function NotificationSettingsScreen({
  navigation
}: RootScreenProps<"NotificationSettings">) {
  const { t } = useTranslation();
  const { pushChannels, batteryExemption } = usePlatform();
  const { preferences } = useSession();
  const { pushMode } = useObservable(preferences);
  const isPermissionMissing = useFailedPushStep() === "permission";

  useEffect(
    () => preferences.updatePreferences({ hasSeenNotificationSettings: true }),
    [preferences]
  );

  return (
    <Screen>
      <StackHeader
        title={t("notifications.title")}
        onBack={() => navigation.goBack()}
      />
      <PageContent>
        {isPermissionMissing && <PermissionBanner />}
        {!isPermissionMissing && batteryExemption && (
          <BatteryBanner exemption={batteryExemption} />
        )}
        {pushChannels.unifiedpush ? (
          <PushModeGroups channel={pushChannels.unifiedpush} />
        ) : (
          <BackgroundRefreshGroup />
        )}
        <SettingsGroup label={t("notifications.privacy")}>
          <NotificationTextRow />
        </SettingsGroup>
        <SelfTest key={pushMode} />
      </PageContent>
    </Screen>
  );
}

function BackgroundRefreshGroup() {
  const { t } = useTranslation();
  return (
    <SettingsGroup
      label={t("notifications.delivery")}
      footer={t("notifications.delayNote")}
    >
      <CompactRow
        leading={<IconTile icon="sync-outline" tint="green" />}
        title={t("notifications.modes.refresh.title")}
        subtitle={t("notifications.modes.refresh.description")}
      />
    </SettingsGroup>
  );
}
