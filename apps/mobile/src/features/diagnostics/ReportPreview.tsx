import type { LogLevel } from "@sheaf/core/runtime";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner, Separator, Text } from "../../components/ui";
import {
  MAX_CONTENT_WIDTH,
  MONOSPACE_FONT,
  spacing,
  type ColorToken
} from "../../theme";
import type { DiagnosticReport } from "./diagnostic-report";
import type { ReportEntry } from "./report-entry";
import { ShareLogButton } from "./ShareLogButton";

const LEVEL_COLORS: Record<LogLevel, ColorToken> = {
  info: "textSecondary",
  warn: "warning",
  error: "error"
};

/** Shows all of `report`, and shares exactly that. */
export function ReportPreview({ report }: { report: DiagnosticReport }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <FlashList
        data={report.entries}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <Banner
              tone="info"
              icon="shield-checkmark-outline"
              message={t("diagnostics.note")}
            />
            <Text variant="label">{report.header}</Text>
          </View>
        }
      />
      <Separator />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <ShareLogButton variant="primary" report={report} />
      </View>
    </>
  );
}

function EntryRow({ entry }: { entry: ReportEntry }) {
  return (
    <>
      <Separator inset={spacing.lg} />
      <View accessible style={styles.row}>
        <View style={styles.metadata}>
          <Text tabular variant="caption" weight="400" color="textTertiary">
            {entry.time}
          </Text>
          <Text variant="caption" color={LEVEL_COLORS[entry.level]}>
            {entry.level}
          </Text>
        </View>
        <Text variant="footnote" weight="600" style={styles.code}>
          {entry.event}
        </Text>
        {entry.details !== "" && (
          <Text variant="footnote" color="textSecondary" style={styles.code}>
            {entry.details}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.smPlus
  },
  metadata: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between"
  },
  code: { fontFamily: MONOSPACE_FONT },
  footer: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  }
});
