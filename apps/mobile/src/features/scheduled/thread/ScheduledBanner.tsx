import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner, BannerSlot } from "../../../components/ui";
import { AlarmPermissionBanner } from "../AlarmPermissionBanner";
import {
  useFailedMessageCount,
  useScheduledMessages
} from "../schedule-queries";

/** Counts the thread's scheduled messages, and renders nothing without any. */
export function ScheduledBanner({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: messages = [] } = useScheduledMessages(threadId);
  const failedCount = useFailedMessageCount(threadId);
  if (messages.length === 0) return null;

  const action = {
    label: t("scheduled.message.view"),
    onPress: () => navigation.navigate("ThreadSchedule", { threadId })
  };
  return (
    <>
      <BannerSlot>
        {failedCount > 0 ? (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t("scheduled.message.failedCount", { count: failedCount })}
            action={action}
          />
        ) : (
          <Banner
            tone="info"
            icon="time-outline"
            message={t("scheduled.message.count", { count: messages.length })}
            action={action}
          />
        )}
      </BannerSlot>
      <AlarmPermissionBanner subject="messages" />
    </>
  );
}
