import { useNavigation } from "@react-navigation/native";
import type { ScheduledMessage } from "@sheaf/core/scheduling";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  useCurrentTime,
  useIsServerReachable,
  usePlatform,
  useSession
} from "../../../app/hooks";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import {
  Chip,
  Icon,
  StatusPill,
  Text,
  useSnackbar
} from "../../../components/ui";
import { useSelectedRoute } from "../../../navigation/split/selection";
import { iconSizes, useWindowLayout } from "../../../theme";
import { AlarmPermissionBanner } from "../AlarmPermissionBanner";
import { formatDueDay } from "../schedule-labels";
import { useScheduledMessages } from "../schedule-queries";
import { describeFailure, useScheduleFeedback } from "../useScheduleFeedback";
import { CLOCK_INTERVAL_MS, ScheduleList } from "./ScheduleList";
import { ScheduleRow } from "./ScheduleRow";

const isFailed = (message: ScheduledMessage) => message.state === "failed";

function FailureStatus({ message }: { message: ScheduledMessage }) {
  const { t } = useTranslation();
  const { scheduledMessages } = useSession();
  const showSnackbar = useSnackbar();
  const feedback = useScheduleFeedback();
  const retryMutation = useMutation({
    mutationFn: () => scheduledMessages.sendMessageNow(message.id),
    onSuccess: () => showSnackbar({ message: t("scheduled.message.queued") }),
    onError: error => feedback.showError(error, message.network)
  });
  return (
    <>
      <Text variant="footnote" color="error">
        {describeFailure(message)}
      </Text>
      <Chip
        tone="error"
        label={t("scheduled.message.retry")}
        onPress={() => retryMutation.mutate()}
        leading={<Icon name="refresh" size={iconSizes.inline} color="error" />}
        disabled={retryMutation.isPending}
      />
    </>
  );
}

export function ScheduledMessageList({ threadId }: { threadId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wakeAlarm } = usePlatform();
  const nowTs = useCurrentTime(CLOCK_INTERVAL_MS);
  const isServerReachable = useIsServerReachable();
  const { isSplit } = useWindowLayout();
  const editorRoute = useSelectedRoute("EditScheduledMessage");
  const query = useScheduledMessages(threadId);
  const messages = query.data && [
    ...query.data.filter(isFailed),
    ...query.data.filter(message => !isFailed(message))
  ];

  function renderStatus(message: ScheduledMessage) {
    if (isFailed(message)) return <FailureStatus message={message} />;
    if (message.sendAt > nowTs || isServerReachable) return null;
    return (
      <StatusPill
        tone="warning"
        icon="cloud-offline-outline"
        label={t("scheduled.message.waiting")}
      />
    );
  }

  return (
    <ScheduleList
      listName="messages"
      query={query}
      items={messages}
      banners={
        <>
          {!isSplit && (
            <ConnectionBanner
              offlineMessage={t("scheduled.messages.offline")}
            />
          )}
          <AlarmPermissionBanner subject="messages" />
        </>
      }
      footer={t(
        wakeAlarm
          ? "scheduled.messages.footer"
          : "scheduled.messages.footerWithoutAlarm"
      )}
      getKey={message => message.id}
      getSectionTitle={message =>
        isFailed(message)
          ? t("scheduled.sections.failed")
          : formatDueDay(message.sendAt, nowTs)
      }
      renderItem={message => (
        <ScheduleRow
          item={message}
          text={message.body}
          dueTs={message.sendAt}
          nowTs={nowTs}
          selected={message.id === editorRoute?.params.message.id}
          status={renderStatus(message)}
          onPress={() =>
            navigation.navigate("EditScheduledMessage", { message })
          }
        />
      )}
    />
  );
}
