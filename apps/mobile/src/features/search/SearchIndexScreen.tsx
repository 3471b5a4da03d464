import type { IndexingState, IndexProgress } from "@sheaf/core/search";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../app/hooks";
import {
  Banner,
  BusyLine,
  Button,
  ConfirmationSheet,
  LoadErrorView,
  PageContent,
  ProgressBar,
  Screen,
  StackHeader,
  Text,
  useSnackbar
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { useCardStyles } from "../security/card-styles";
import { StatusIcon } from "../security/StatusIcon";
import { useIndexStatus } from "./useIndexStatus";

export function SearchIndexScreen({
  navigation
}: RootScreenProps<"SearchIndex">) {
  const { t } = useTranslation();
  const { progress, state, historyNote, action, isLoadingError, retryLoad } =
    useIndexStatus();

  function renderContent() {
    if (isLoadingError) {
      return (
        <LoadErrorView title={t("search.index.error")} onRetry={retryLoad} />
      );
    }
    if (!progress) return <BusyLine label={t("common.loading")} />;
    const isComplete = progress.percent === 100;
    return (
      <PageContent>
        <ProgressCard progress={progress} state={state} />
        {historyNote !== null && (
          <Banner
            tone="neutral"
            icon="cloud-download-outline"
            message={historyNote}
          />
        )}
        <Text variant="footnote" color="textSecondary">
          {t("search.index.explanation")}{" "}
          {!isComplete && t("search.index.dataNote")}
        </Text>
        {!isComplete && <Button {...action} />}
        <RebuildButton />
      </PageContent>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t("search.index.title")}
        onBack={() => navigation.goBack()}
      />
      {renderContent()}
    </Screen>
  );
}

interface ProgressCardProps {
  progress: IndexProgress;
  state: IndexingState;
}

function ProgressCard({ progress, state }: ProgressCardProps) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const { percent, embeddedCount, messageCount } = progress;
  const isComplete = percent === 100;
  return (
    <View style={styles.card}>
      <View accessible style={styles.row}>
        <StatusIcon
          shape="tile"
          icon={isComplete ? "checkmark-circle-outline" : "search-outline"}
          tone={isComplete ? "success" : "neutral"}
        />
        <View style={styles.text}>
          <Text variant="title" tabular>
            {isComplete
              ? t("search.index.complete")
              : t("search.index.progress", { percent })}
          </Text>
          <Text variant="footnote" color="textSecondary" tabular>
            {t("search.index.messageCount", {
              embeddedCount,
              count: messageCount
            })}
          </Text>
          {!isComplete && (
            <Text
              variant="footnote"
              color={state === "failed" ? "error" : "textSecondary"}
            >
              {t(`search.index.states.${state}`)}
            </Text>
          )}
        </View>
      </View>
      {!isComplete && (
        <View style={styles.footer}>
          <ProgressBar fraction={percent / 100} />
        </View>
      )}
    </View>
  );
}

function RebuildButton() {
  const { t } = useTranslation();
  const { searchIndex } = useSession();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const resetMutation = useMutation({
    mutationFn: () => searchIndex.resetIndex(),
    onSuccess: () => void searchIndex.startIndexing(),
    onError: () => showSnackbar({ message: t("search.index.rebuildFailed") }),
    onSettled: () => setIsSheetVisible(false)
  });
  return (
    <>
      <Button
        variant="secondary"
        label={t("search.index.rebuild")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        visible={isSheetVisible}
        title={t("search.index.rebuildTitle")}
        message={t("search.index.rebuildMessage")}
        confirmLabel={t("search.index.rebuildConfirm")}
        busy={resetMutation.isPending}
        onConfirm={() => resetMutation.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
