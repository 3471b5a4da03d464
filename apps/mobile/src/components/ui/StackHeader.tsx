import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { iconSizes, MIN_TOUCH_TARGET, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { useIsDetailRoot } from "./pane";
import { Text } from "./Text";

interface StackHeaderProps {
  onBack: () => void;
  title?: string;
  children?: ReactNode;
}

/** The header of a pushed screen. It has no back button while the previous screen is beside it. */
export function StackHeader({ onBack, title, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const hasBackButton = !useIsDetailRoot();
  return (
    <View style={[styles.header, hasBackButton && styles.headerWithButton]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          iconSize={iconSizes.back}
          color="textPrimary"
          label={t("common.back")}
          onPress={onBack}
        />
      )}
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={1}
          style={[styles.title, hasBackButton && styles.titleWithButton]}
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
    paddingHorizontal: spacing.lg
  },
  headerWithButton: { paddingLeft: spacing.xs },
  title: { flex: 1 },
  // The margin balances the back button.
  titleWithButton: { marginRight: MIN_TOUCH_TARGET + spacing.xs - spacing.lg }
});
