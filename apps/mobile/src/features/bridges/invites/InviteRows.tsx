import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CountBadge, Icon, ProgressBar } from "../../../components/ui";
import { useIsRouteSelected } from "../../../navigation/split/selection";
import { InboxLinkRow } from "../../inbox/InboxLinkRow";
import { useInvites } from "./useInvites";

/** The inbox's rows for requests and for the join queue. Each appears only while it has entries. */
export function InviteRows() {
  const { data } = useInvites();
  if (!data) return null;
  const { requests, queuedChats, joinedChatCount } = data;
  return (
    <>
      {requests.length > 0 && <RequestsRow count={requests.length} />}
      {queuedChats.length > 0 && (
        <JoinProgressRow
          joinedCount={joinedChatCount}
          totalCount={joinedChatCount + queuedChats.length}
        />
      )}
    </>
  );
}

function RequestsRow({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <InboxLinkRow
      icon="mail-unread-outline"
      title={t("invites.requests.title")}
      label={t("invites.requests.label", { count })}
      trailing={<CountBadge count={count} />}
      selected={useIsRouteSelected("Requests")}
      onPress={() => navigation.navigate("Requests")}
    />
  );
}

function JoinProgressRow({
  joinedCount,
  totalCount
}: Record<"joinedCount" | "totalCount", number>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <InboxLinkRow
      icon="enter-outline"
      title={t("invites.joining.progress", {
        position: joinedCount + 1,
        count: totalCount
      })}
      trailing={<Icon name="chevron-forward" color="textTertiary" />}
      selected={useIsRouteSelected("JoinQueue")}
      onPress={() => navigation.navigate("JoinQueue")}
    >
      <ProgressBar fraction={joinedCount / totalCount} />
    </InboxLinkRow>
  );
}
