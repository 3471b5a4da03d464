import type { Network } from "@sheaf/core/bridges";
import { SendRefusedError } from "@sheaf/core/outbox";
import {
  AlreadySentError,
  TimeTooEarlyError,
  type ScheduledMessage
} from "@sheaf/core/scheduling";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../app/hooks";
import { getNetworkName } from "../../components/network";
import { useSnackbar } from "../../components/ui";
import { i18n } from "../../i18n";
import { describeRefusal } from "../composer/send-errors";
import { formatDueTime } from "./schedule-labels";

export function describeScheduleError(error: Error, network: Network): string {
  if (error instanceof SendRefusedError) return describeRefusal(error, network);
  if (error instanceof TimeTooEarlyError) return i18n.t("timePicker.tooEarly");
  return i18n.t(
    error instanceof AlreadySentError
      ? "scheduled.message.alreadySent"
      : "scheduled.saveFailed"
  );
}

/** Why `message` was not sent, or null. Its bridge may have reconnected since. */
export function describeFailure({
  refusal,
  network
}: ScheduledMessage): string | null {
  if (!refusal) return null;
  return refusal.reason === "bridgeNotConnected"
    ? i18n.t("scheduled.message.wasDisconnected", {
        network: getNetworkName(network)
      })
    : describeRefusal(refusal, network);
}

/** The snackbars after a change. They keep working once the calling screen or sheet has closed. */
export function useScheduleFeedback() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { localNotifications, clock, logger } = platform;
  const { push } = useSession();
  const showSnackbar = useSnackbar();
  const formatTime = (ts: number) => formatDueTime(ts, clock.getTime());

  /** Never rejects, because the item is already stored. */
  async function requestNotifications() {
    try {
      if (await localNotifications.hasPermission()) return true;
      const isGranted = await localNotifications.requestPermission();
      if (isGranted) void push.updateRegistration();
      return isGranted;
    } catch (error) {
      logger.warn("scheduling.permissionRequestFailed", error);
      return false;
    }
  }

  return {
    confirmMessage(sendAt: number) {
      showSnackbar({
        message: t("scheduled.message.scheduled", { time: formatTime(sendAt) })
      });
      // A failure, a delay and, on iOS, the due time itself are reported by a notification.
      void requestNotifications();
    },

    async confirmReminder(remindAt: number) {
      showSnackbar({
        message: (await requestNotifications())
          ? t("scheduled.reminder.saved", { time: formatTime(remindAt) })
          : t("scheduled.reminder.savedWithoutPermission")
      });
    },

    showError(error: Error, network: Network) {
      platform.triggerHaptic("error");
      showSnackbar({ message: describeScheduleError(error, network) });
    },

    offerUndo(message: string, undoChange: () => Promise<void>) {
      const onPress = () =>
        void undoChange().catch((error: unknown) => {
          logger.warn("scheduling.undoFailed", error);
          showSnackbar({
            message: t("scheduled.saveFailed"),
            action: { label: t("common.retry"), onPress }
          });
        });
      showSnackbar({
        message,
        action: { label: t("scheduled.undo"), onPress }
      });
    }
  };
}
