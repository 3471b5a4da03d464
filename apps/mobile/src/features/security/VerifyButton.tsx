import { useNavigation } from "@react-navigation/native";
import type { AccountDevice } from "@sheaf/core/crypto";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsServerReachable, useSession } from "../../app/hooks";
import { Button } from "../../components/ui";
import { useCardStyles } from "./card-styles";
import { useIsDeviceVerified } from "./security-queries";

/** The footer of an unverified device's card. */
export function VerifyButton({ device }: { device: AccountDevice }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const navigation = useNavigation();
  const { verification } = useSession().security;
  const isReachable = useIsServerReachable();
  const canSignOthers = useIsDeviceVerified();
  if (!device.isCurrent && !canSignOthers) return null;

  function verifyDevice() {
    if (device.isCurrent) navigation.navigate("VerifyDevice");
    else void verification.startVerification(device.deviceId);
  }

  return (
    <View style={styles.footer}>
      <Button
        label={t("security.verify")}
        compact
        disabled={!isReachable}
        onPress={verifyDevice}
      />
    </View>
  );
}
