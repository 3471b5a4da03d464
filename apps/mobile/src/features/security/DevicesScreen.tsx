import type { AccountDevice } from "@sheaf/core/crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { DeviceCard } from "./DeviceCard";
import { useDevices } from "./security-queries";
import { SecurityPage } from "./SecurityPage";

export function DevicesScreen({ navigation }: RootScreenProps<"Devices">) {
  const { t } = useTranslation();
  const query = useDevices();
  const renderCard = (device: AccountDevice) => (
    <DeviceCard
      key={device.deviceId}
      device={device}
      onPress={() =>
        navigation.navigate("Device", { deviceId: device.deviceId })
      }
    />
  );

  return (
    <SecurityPage
      title={t("security.devices.title")}
      errorTitle={t("security.devices.loadFailed")}
      query={query}
      placeholderCount={3}
    >
      {devices => {
        const otherDevices = devices.filter(device => !device.isCurrent);
        return (
          <>
            <DeviceSection label={t("security.devices.current")}>
              {devices.filter(device => device.isCurrent).map(renderCard)}
            </DeviceSection>
            {otherDevices.length > 0 ? (
              <DeviceSection label={t("security.devices.others")}>
                {otherDevices.map(renderCard)}
              </DeviceSection>
            ) : (
              <View style={styles.empty}>
                <Text variant="label" align="center">
                  {t("security.devices.noOthers")}
                </Text>
                <Text variant="footnote" color="textSecondary" align="center">
                  {t("security.devices.noOthersHint")}
                </Text>
              </View>
            )}
          </>
        );
      }}
    </SecurityPage>
  );
}

function DeviceSection({
  label,
  children
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="caption"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { marginHorizontal: spacing.mdPlus },
  empty: { gap: spacing.xs, padding: spacing.xxl }
});
