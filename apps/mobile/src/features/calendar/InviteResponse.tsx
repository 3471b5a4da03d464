import {
  formatInstant,
  getEventTs,
  type Answer,
  type Schedule
} from "@sheaf/core/calendar";
import { useMutation } from "@tanstack/react-query";
import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlatform, useSession } from "../../app/hooks";
import { TimePickerSheet, type TimePreset } from "../../components/time-picker";
import { announceOnIos, Button, useSnackbar } from "../../components/ui";
import { i18n } from "../../i18n";
import { createThemedStyles, spacing } from "../../theme";
import { describeSendError } from "../composer/send-errors";
import { CARD_COLORS } from "../thread/bubble-colors";
import { CardNote } from "../thread/cards";
import { ANSWER_ICONS, createReplyText, describeAnswer } from "./invite-labels";
import type { InviteProps } from "./invite-props";

/** Times near the event's own. Undefined if it has no time of day in a known zone. */
function listProposalPresets({
  start,
  isAllDay,
  unknownZone
}: Schedule): TimePreset[] | undefined {
  if (isAllDay || unknownZone) return undefined;
  const getLaterTs = (unit: "hour" | "day" | "week") =>
    moment(getEventTs(start)).add(1, unit).valueOf();
  return [
    {
      label: i18n.t("calendar.proposal.hourLater"),
      icon: "time-outline",
      ts: getLaterTs("hour")
    },
    {
      label: i18n.t("calendar.proposal.dayLater"),
      icon: "sunny-outline",
      ts: getLaterTs("day")
    },
    {
      label: i18n.t("calendar.proposal.weekLater"),
      icon: "play-forward-outline",
      ts: getLaterTs("week")
    }
  ];
}

/** The user's answer to an invite, or the buttons that give one. */
export function InviteResponse({ message, invite, nowTs }: InviteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = usePlatform();
  const { calendar } = useSession();
  const showSnackbar = useSnackbar();
  const [isChanging, setIsChanging] = useState(false);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { ownAnswer, schedule } = invite;
  const { mutate: sendAnswer, isPending } = useMutation({
    mutationFn: (answer: Answer) =>
      calendar.sendReply({
        eventId: message.eventId,
        invite,
        answer,
        text: createReplyText(invite, answer)
      }),
    onMutate: () => setIsChanging(false),
    onSuccess: (_result, answer) =>
      announceOnIos(describeAnswer(answer, nowTs)),
    onError: error => {
      platform.triggerHaptic("error");
      showSnackbar({ message: describeSendError(error, message.network) });
    }
  });

  function proposeTime(ts: number) {
    setIsPickingTime(false);
    sendAnswer({ response: "proposed", proposedStart: formatInstant(ts) });
  }

  if (ownAnswer && !isChanging) {
    return (
      <View aria-live="polite" style={styles.section}>
        <CardNote
          icon={
            ownAnswer.isPending
              ? "time-outline"
              : ANSWER_ICONS[ownAnswer.response]
          }
          text={describeAnswer(ownAnswer, nowTs)}
          bubbleColors={CARD_COLORS}
          emphasisColor={ownAnswer.isPending ? "textSecondary" : "textPrimary"}
          action={{
            label: t("calendar.change"),
            onPress: () => setIsChanging(true)
          }}
        />
      </View>
    );
  }

  return (
    <View style={[styles.section, styles.buttons]}>
      <View style={styles.buttonRow}>
        <View style={styles.buttonCell}>
          <Button
            label={t("calendar.accept")}
            compact
            disabled={isPending}
            onPress={() => sendAnswer({ response: "accepted" })}
          />
        </View>
        <View style={styles.buttonCell}>
          <Button
            label={t("calendar.decline")}
            variant="secondary"
            compact
            disabled={isPending}
            onPress={() => sendAnswer({ response: "declined" })}
          />
        </View>
      </View>
      <Button
        label={t("calendar.proposeTime")}
        variant="text"
        compact
        disabled={isPending}
        onPress={() => setIsPickingTime(true)}
      />
      {ownAnswer && (
        <Button
          label={t("calendar.keepAnswer")}
          variant="text"
          compact
          onPress={() => setIsChanging(false)}
        />
      )}
      <TimePickerSheet
        visible={isPickingTime}
        title={t("calendar.proposeTime")}
        confirmLabel={t("calendar.proposal.confirm")}
        presets={listProposalPresets(schedule)}
        initialTs={getEventTs(schedule.start)}
        onSelect={proposeTime}
        onClose={() => setIsPickingTime(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder
  },
  buttons: { gap: spacing.xsPlus, paddingTop: spacing.smPlus },
  buttonRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  buttonCell: { flexGrow: 1 }
}));
