import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatNetworkNames } from "../../components/network";
import type { BannerProps } from "../../components/ui";
import { useFailedBridges } from "./useBridges";

/** One banner for all failed bridges, or null. */
export function useBridgeBanner(): BannerProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedBridges = useFailedBridges();
  if (!failedBridges[0]) return null;

  const { botUserId, network, isResponding } = failedBridges[0];
  const count = failedBridges.length;
  const networks = formatNetworkNames(
    failedBridges.map(bridge => bridge.network)
  );
  return {
    tone: "error",
    icon: "alert-circle-outline",
    message:
      count === 1 && !isResponding
        ? t("bridges.banner.notResponding", { networks })
        : t("bridges.banner.disconnected", { networks, count }),
    action: {
      label: t("bridges.reconnect"),
      onPress: () =>
        count === 1
          ? navigation.navigate("ConnectNetwork", { botUserId, network })
          : navigation.navigate("Tabs", { screen: "Bridges" })
    }
  };
}
