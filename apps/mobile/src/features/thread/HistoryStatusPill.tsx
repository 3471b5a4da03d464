import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, Spinner } from "../../components/ui";
import { spacing } from "../../theme";
import { TimelinePill } from "./TimelinePill";
import type { HistoryStatus } from "./useTimeline";

interface HistoryStatusPillProps {
  status: HistoryStatus;
  onRetry: () => void;
}

export function HistoryStatusPill({ status, onRetry }: HistoryStatusPillProps) {
  const { t } = useTranslation();
  switch (status) {
    case "idle":
      return null;
    case "loading":
      return (
        <TimelinePill
          label={t("thread.history.loading")}
          leading={<Spinner />}
        />
      );
    case "offline":
      return <TimelinePill label={t("thread.history.offline")} />;
    case "failed":
      return (
        <View style={styles.retryRow}>
          <Chip
            tone="error"
            label={t("thread.history.failed")}
            onPress={onRetry}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  retryRow: {
    flexDirection: "row",
    justifyContent: "center",
    padding: spacing.xsPlus
  }
});
