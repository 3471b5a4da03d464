import { useTranslation } from "react-i18next";
import {
  Banner,
  IconTile,
  SettingsGroup,
  SettingsRow
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { DeviceCard } from "./DeviceCard";
import { DeviceNameForm } from "./DeviceNameForm";
import { DeviceSignOut } from "./DeviceSignOut";
import { useDevices } from "./security-queries";
import { SecurityPage } from "./SecurityPage";

export function DeviceScreen({ route }: RootScreenProps<"Device">) {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const query = useDevices();
  return (
    <SecurityPage
      title={t("security.device.title")}
      errorTitle={t("security.devices.loadFailed")}
      query={query}
      placeholderCount={1}
    >
      {devices => {
        const device = devices.find(
          candidate => candidate.deviceId === deviceId
        );
        if (!device)
          return (
            <Banner
              tone="neutral"
              icon="log-out-outline"
              message={t("security.device.missing")}
            />
          );
        return (
          <>
            <DeviceCard device={device} />
            <SettingsGroup>
              <SettingsRow
                leading={<IconTile icon="finger-print-outline" tint="purple" />}
                title={t("security.device.id")}
                value={deviceId}
              />
            </SettingsGroup>
            <DeviceNameForm device={device} />
            {!device.isCurrent && <DeviceSignOut device={device} />}
          </>
        );
      }}
    </SecurityPage>
  );
}
