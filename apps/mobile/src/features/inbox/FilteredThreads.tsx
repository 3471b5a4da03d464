import type { InboxFilter } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { RefreshControl } from "react-native";
import { useSession, useSyncStatus } from "../../app/hooks";
import { useTheme } from "../../theme";
import { InviteRows } from "../bridges/invites/InviteRows";
import { ArchivedRow } from "./ArchivedRow";
import { EmptyInbox } from "./EmptyInbox";
import { InboxError } from "./InboxError";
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
  const linkRows = filter.kind === "all" ? <LinkRows /> : null;

  return (
    <>
      <InboxError inbox={inbox} />
      {inbox.threads.length > 0 ? (
        <ThreadList
          testID="inbox"
          data={inbox.threads}
          onStartReached={inbox.dropLaterPages}
          onEndReached={inbox.loadMoreThreads}
          ListHeaderComponent={linkRows}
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
      ) : (
        <>
          {linkRows}
          <EmptyInbox
            inbox={inbox}
            filter={filter}
            onClearFilter={onClearFilter}
          />
        </>
      )}
    </>
  );
}

function LinkRows() {
  return (
    <>
      <InviteRows />
      <ArchivedRow />
    </>
  );
}
