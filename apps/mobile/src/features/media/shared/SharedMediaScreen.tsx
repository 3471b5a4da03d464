import type { SharedMediaCategory } from "@sheaf/core/attachments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, Screen, StackHeader } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme";
import { SharedMediaList } from "./SharedMediaList";

const CATEGORIES: SharedMediaCategory[] = ["media", "files"];

export function SharedMediaScreen({
  route,
  navigation
}: RootScreenProps<"SharedMedia">) {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] =
    useState<SharedMediaCategory>("media");
  return (
    <Screen>
      <StackHeader
        title={t("media.shared.title")}
        onBack={() => navigation.goBack()}
      />
      <View style={styles.categories}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`media.shared.${category}.label`)}
            selected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </View>
      <SharedMediaList
        key={selectedCategory}
        threadId={route.params.threadId}
        category={selectedCategory}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xsPlus,
    paddingBottom: spacing.md
  }
});
