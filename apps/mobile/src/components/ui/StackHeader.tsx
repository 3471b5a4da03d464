import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "../../theme";
import { IconButton } from "./IconButton";

interface StackHeaderProps {
  onBack: () => void;
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ onBack, children }: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        iconSize={iconSizes.back}
        color="textPrimary"
        label={t("common.back")}
        onPress={onBack}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg
  }
});
