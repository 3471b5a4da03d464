import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { BannerProps } from "../../components/ui";
import { useIsDeviceVerified } from "./security-queries";

export function useUnverifiedBanner(): BannerProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsDeviceVerified() !== false) return null;
  return {
    tone: "warning",
    icon: "shield-outline",
    message: t("security.trust.unverified"),
    action: {
      label: t("security.verify"),
      onPress: () => navigation.navigate("VerifyDevice")
    }
  };
}
