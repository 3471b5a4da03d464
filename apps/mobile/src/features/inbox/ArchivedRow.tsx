import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CountBadge, Text } from "../../components/ui";
import { InboxLinkRow } from "./InboxLinkRow";
import { useInboxOverview } from "./useInbox";

/** Appears only while a thread is archived. */
export function ArchivedRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archivedCount, archivedUnreadCount } = useInboxOverview();
  if (archivedCount === 0) return null;

  const label = t("inbox.archived.label", { count: archivedCount });
  const unreadLabel = t("thread.unreadCount", { count: archivedUnreadCount });
  return (
    <InboxLinkRow
      icon="archive-outline"
      title={t("inbox.archived.title")}
      label={archivedUnreadCount > 0 ? `${label}, ${unreadLabel}` : label}
      onPress={() => navigation.navigate("Archived")}
      trailing={
        archivedUnreadCount > 0 ? (
          <CountBadge count={archivedUnreadCount} />
        ) : (
          <Text variant="footnote" color="textTertiary" tabular>
            {archivedCount}
          </Text>
        )
      }
    />
  );
}
