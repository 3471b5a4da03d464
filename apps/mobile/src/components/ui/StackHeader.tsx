import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { iconSizes, MIN_TOUCH_TARGET, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StackHeaderProps {
  onBack: () => void;
  title?: string;
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ onBack, title, children }: StackHeaderProps) {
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
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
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
  },
  // The margin balances the back button.
  title: { flex: 1, marginRight: MIN_TOUCH_TARGET + spacing.xs - spacing.lg }
});
