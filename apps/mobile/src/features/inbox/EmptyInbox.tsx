import { useNavigation } from "@react-navigation/native";
import type { InboxFilter } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../app/hooks";
import { ListSkeleton, ScreenStateView } from "../../components/ui";
import { InboxErrorView } from "./InboxError";
import { useInboxOverview, type Inbox } from "./useInbox";

interface EmptyInboxProps {
  inbox: Inbox;
  filter: InboxFilter;
  onClearFilter: () => void;
}

/** Says why the inbox lists no thread. */
export function EmptyInbox({ inbox, filter, onClearFilter }: EmptyInboxProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase } = useSyncStatus();
  const { archivedCount } = useInboxOverview();

  if (inbox.isError) return <InboxErrorView inbox={inbox} />;
  if (inbox.isPending || phase === "initial") return <ListSkeleton />;
  if (filter.kind !== "all") {
    const isCaughtUp = filter.kind === "unread";
    return (
      <ScreenStateView
        icon={isCaughtUp ? "checkmark-done" : "filter"}
        title={t(
          isCaughtUp ? "inbox.filters.noUnread" : "inbox.filters.noMatch"
        )}
        action={{ label: t("inbox.filters.clear"), onPress: onClearFilter }}
      />
    );
  }
  if (archivedCount > 0) {
    return (
      <ScreenStateView
        icon="checkmark-done"
        title={t("inbox.archived.allArchived")}
      />
    );
  }
  // The first sync has ended, and its threads are being read.
  if (inbox.isFetching) return <ListSkeleton />;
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
        onPress: () => navigation.navigate("Tabs", { screen: "Bridges" })
      }}
    />
  );
}
