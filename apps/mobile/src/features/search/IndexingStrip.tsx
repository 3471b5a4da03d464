import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InlineButton, ProgressBar, Text } from "../../components/ui";
import { spacing } from "../../theme";
import { useIndexStatus } from "./useIndexStatus";

/** Draws nothing once the index is complete. */
export function IndexingStrip() {
  const { t } = useTranslation();
  const { progress, state, historyNote, action } = useIndexStatus();
  if (!progress || progress.percent === 100) return null;

  const { percent } = progress;
  const hasFailed = state === "failed";
  const stateNote = t(`search.index.states.${state}`);
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <Text variant="footnote" weight="600" tabular>
            {t("search.index.progress", { percent })}
          </Text>
          <Text
            variant="caption"
            weight="400"
            color={hasFailed ? "error" : "textSecondary"}
          >
            {hasFailed ? stateNote : (historyNote ?? stateNote)}
          </Text>
        </View>
        <InlineButton {...action} align="right" />
      </View>
      <ProgressBar fraction={percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 }
});
