import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/ui";
import { spacing } from "../../../theme";
import { useSuggestions } from "./useSuggestions";

/** Draws nothing while no merge suggestion is pending. */
export function SuggestionsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSuggestions().data?.totalCount;
  if (!count) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="info"
        icon="git-merge-outline"
        message={t("contacts.suggestions.banner", { count })}
        action={{
          label: t("contacts.suggestions.review"),
          onPress: () => navigation.navigate("MergeSuggestions")
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
