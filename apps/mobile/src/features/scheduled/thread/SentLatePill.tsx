import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../../app/hooks";
import { StatusPill } from "../../../components/ui";
import { spacing } from "../../../theme";
import { formatDueTime } from "../schedule-labels";

/** Goes below an own bubble, and renders nothing unless that message missed its scheduled time. */
export function SentLatePill({
  txnId,
  sentTs
}: {
  txnId: string;
  sentTs: number;
}) {
  const { t } = useTranslation();
  const { scheduledMessages } = useSession();
  const { data: sendAt } = useQuery({
    queryKey: ["inbox", "lateMessages"],
    queryFn: () => scheduledMessages.listLateMessages(),
    select: messages =>
      messages.find(message => message.txnId === txnId)?.sendAt
  });
  if (sendAt === undefined) return null;
  return (
    <View style={styles.row}>
      <StatusPill
        tone="warning"
        icon="time-outline"
        label={t("scheduled.message.late", {
          time: formatDueTime(sendAt, sentTs)
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingVertical: spacing.xs
  }
});
