import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton, Text } from "../../components/ui";
import { darkTheme, spacing } from "../../theme";
import { ThemeProvider } from "../../theme/ThemeProvider";

interface MediaScreenProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Rendered outside the dark theme, because a sheet's content takes the app's theme. */
  sheet?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A black screen in both themes, on which a picture shows best. */
export function MediaScreen({
  title,
  subtitle,
  actions,
  sheet,
  onClose,
  children
}: MediaScreenProps) {
  const { t } = useTranslation();
  return (
    <>
      <ThemeProvider mode="dark">
        <SafeAreaView style={styles.screen}>
          <View style={styles.header}>
            <IconButton
              icon="close"
              color="onMedia"
              label={t("common.close")}
              onPress={onClose}
            />
            <View style={styles.titles}>
              <Text
                role="heading"
                variant="itemTitle"
                color="onMedia"
                numberOfLines={1}
              >
                {title}
              </Text>
              <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            </View>
            {actions}
          </View>
          {children}
        </SafeAreaView>
      </ThemeProvider>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.mediaBackground },
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs
  },
  titles: { flex: 1 }
});
