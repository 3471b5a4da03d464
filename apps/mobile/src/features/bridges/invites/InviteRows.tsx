import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  CountBadge,
  Icon,
  PressableRow,
  ProgressBar,
  Text
} from "../../../components/ui";
import { avatarSizes, iconSizes, spacing } from "../../../theme";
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
    <PressableRow
      aria-label={t("invites.requests.label", { count })}
      onPress={() => navigation.navigate("Requests")}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name="mail-unread-outline" size={iconSizes.bar} />
      </View>
      <Text variant="label" style={styles.content}>
        {t("invites.requests.title")}
      </Text>
      <CountBadge count={count} />
    </PressableRow>
  );
}

function JoinProgressRow({
  joinedCount,
  totalCount
}: Record<"joinedCount" | "totalCount", number>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableRow
      onPress={() => navigation.navigate("JoinQueue")}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name="enter-outline" size={iconSizes.bar} />
      </View>
      <View style={styles.content}>
        <Text variant="label" tabular>
          {t("invites.joining.progress", {
            position: joinedCount + 1,
            count: totalCount
          })}
        </Text>
        <ProgressBar fraction={joinedCount / totalCount} />
      </View>
      <Icon name="chevron-forward" color="textTertiary" />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg
  },
  icon: { width: avatarSizes.inbox, alignItems: "center" },
  content: { flex: 1, gap: spacing.xsPlus, paddingVertical: spacing.sm }
});
