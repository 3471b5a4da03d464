import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useCurrentTime, useSession, useSyncStatus } from "../../app/hooks";
import {
  Banner,
  LargeHeader,
  ListSkeleton,
  Screen,
  ScreenStateView,
  Spinner,
  Text
} from "../../components/ui";
import type { TabScreenProps } from "../../navigation/routes";
import { spacing, useTheme } from "../../theme";
import { InviteRows } from "../bridges/invites/InviteRows";
import { useBridgeBanner } from "../bridges/useBridgeBanner";
import { useFirstRunRedirect } from "../bridges/useFirstRunRedirect";
import { NewChatButton } from "../contacts/new-chat/NewChatButton";
import { SuggestionsBanner } from "../contacts/suggestions/SuggestionsBanner";
import { RestoreProgressBar } from "../security/RestoreProgressBar";
import { useUnverifiedBanner } from "../security/useUnverifiedBanner";
import { InboxRow, InboxRowSeparator } from "./InboxRow";
import { UrgentBanner } from "./UrgentBanner";
import { useInbox } from "./useInbox";

/** By default the list follows its first visible row, which hides a thread that moves above it. */
const CONTENT_POSITION = { disabled: true };

export function InboxScreen({ navigation }: TabScreenProps<"Inbox">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sync } = useSession();
  const { phase } = useSyncStatus();
  const nowTs = useCurrentTime();
  const inbox = useInbox();
  const unverifiedBanner = useUnverifiedBanner();
  const bridgeBanner = useBridgeBanner();
  useFirstRunRedirect();
  const refreshMutation = useMutation({ mutationFn: () => sync.syncNow() });
  const openThread = useCallback(
    (threadId: string) => navigation.navigate("Thread", { threadId }),
    [navigation]
  );
  const hasThreads = inbox.threads.length > 0;
  const isUpdating = phase === "initial" || phase === "updating";
  const retryAction = { label: t("common.retry"), onPress: inbox.retryLoad };

  function renderPlaceholder() {
    if (inbox.isError) {
      return (
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={t("inbox.error.title")}
          description={t("inbox.error.description")}
          action={retryAction}
        />
      );
    }
    if (inbox.isFetching || phase === "initial") return <ListSkeleton />;
    if (phase !== "live" && phase !== "updating") {
      return (
        <ScreenStateView
          icon="cloud-offline-outline"
          title={t("inbox.notSynced.title")}
          description={t("inbox.notSynced.description")}
        />
      );
    }
    return (
      <ScreenStateView
        icon="chatbubbles-outline"
        title={t("inbox.empty.title")}
        description={t("inbox.empty.description")}
        action={{
          label: t("inbox.empty.action"),
          onPress: () => navigation.navigate("Bridges")
        }}
      />
    );
  }

  return (
    <Screen>
      <LargeHeader
        title={t("inbox.title")}
        accessory={
          <>
            {isUpdating && <UpdatingIndicator />}
            <NewChatButton />
          </>
        }
      />
      <UrgentBanner candidates={[unverifiedBanner, bridgeBanner]} />
      <SuggestionsBanner />
      <RestoreProgressBar style={styles.banner} />
      {hasThreads && inbox.isError && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t("inbox.error.title")}
            action={retryAction}
          />
        </View>
      )}
      <InviteRows />
      {hasThreads ? (
        <FlashList
          testID="inbox"
          data={inbox.threads}
          renderItem={({ item }) => (
            <InboxRow thread={item} nowTs={nowTs} onOpen={openThread} />
          )}
          keyExtractor={thread => thread.id}
          ItemSeparatorComponent={InboxRowSeparator}
          maintainVisibleContentPosition={CONTENT_POSITION}
          onEndReached={inbox.loadMoreThreads}
          onEndReachedThreshold={1}
          refreshControl={
            <RefreshControl
              refreshing={refreshMutation.isPending}
              onRefresh={() => refreshMutation.mutate()}
              tintColor={colors.textSecondary}
              colors={[colors.linkText]}
              progressBackgroundColor={colors.cardBackground}
            />
          }
        />
      ) : (
        renderPlaceholder()
      )}
    </Screen>
  );
}

function UpdatingIndicator() {
  const { t } = useTranslation();
  return (
    <View style={styles.updating}>
      <Spinner />
      <Text variant="footnote" color="textSecondary">
        {t("inbox.updating")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  updating: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
});
