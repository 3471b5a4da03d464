import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { BannerProps } from "../../../components/ui";
import { useSuggestions } from "./useSuggestions";

/** Null while no merge suggestion is pending. */
export function useSuggestionsBanner(): BannerProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSuggestions().data?.totalCount;
  if (!count) return null;
  return {
    tone: "info",
    icon: "git-merge-outline",
    message: t("contacts.suggestions.banner", { count }),
    action: {
      label: t("contacts.suggestions.review"),
      onPress: () => navigation.navigate("MergeSuggestions")
    }
  };
}
