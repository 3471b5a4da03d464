import type { InboxFilter } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { RefreshControl, StyleSheet } from "react-native";
import { useSession, useSyncStatus } from "../../app/hooks";
import { useTheme } from "../../theme";
import { InviteRows } from "../bridges/invites/InviteRows";
import { ArchivedRow } from "./ArchivedRow";
import { EmptyInbox } from "./EmptyInbox";
import { InboxBanners } from "./InboxBanners";
import { InboxErrorBanner } from "./InboxError";
import { ThreadList } from "./ThreadList";
import { useInbox } from "./useInbox";

interface FilteredThreadsProps {
  filter: InboxFilter;
  onClearFilter: () => void;
}

export function FilteredThreads({
  filter,
  onClearFilter
}: FilteredThreadsProps) {
  const { colors } = useTheme();
  const { sync } = useSession();
  const { phase } = useSyncStatus();
  const inbox = useInbox(filter);
  const refreshMutation = useMutation({ mutationFn: () => sync.syncNow() });

  return (
    <>
      <InboxErrorBanner inbox={inbox} />
      <ThreadList
        testID="inbox"
        data={inbox.threads}
        onStartReached={inbox.dropLaterPages}
        onEndReached={inbox.loadMoreThreads}
        ListHeaderComponent={filter.kind === "all" ? ListHeader : null}
        ListEmptyComponent={
          <EmptyInbox
            inbox={inbox}
            filter={filter}
            onClearFilter={onClearFilter}
          />
        }
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            // During the delay of a 429, the banner explains the wait.
            refreshing={refreshMutation.isPending && phase !== "rateLimited"}
            onRefresh={() => refreshMutation.mutate()}
            tintColor={colors.textSecondary}
            colors={[colors.linkText]}
            progressBackgroundColor={colors.cardBackground}
          />
        }
      />
    </>
  );
}

/** It scrolls with the rows, because with large text it can fill a small screen. */
function ListHeader() {
  return (
    <>
      <InboxBanners />
      <InviteRows />
      <ArchivedRow />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
