import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, ScreenStateView } from "../../components/ui";
import { spacing } from "../../theme";
import type { Inbox } from "./useInbox";

/** A failed read: a banner above the loaded threads, or else a full screen. */
export function InboxError({ inbox }: { inbox: Inbox }) {
  const { t } = useTranslation();
  if (!inbox.isError) return null;

  const errorProps = {
    tone: "error",
    icon: "alert-circle-outline",
    action: { label: t("common.retry"), onPress: inbox.retryLoad }
  } as const;
  return inbox.threads.length > 0 ? (
    <View style={styles.banner}>
      <Banner {...errorProps} message={t("inbox.error.title")} />
    </View>
  ) : (
    <ScreenStateView
      {...errorProps}
      title={t("inbox.error.title")}
      description={t("inbox.error.description")}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
