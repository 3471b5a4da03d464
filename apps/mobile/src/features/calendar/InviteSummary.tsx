import { getEventTs, type Invite } from "@sheaf/core/calendar";
import moment from "moment";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui";
import { radii, spacing, useTheme } from "../../theme";
import { CARD_COLORS, type BubbleColors } from "../thread/bubble-colors";
import { CardNote } from "../thread/cards";
import {
  describeSchedule,
  getInviteTitle,
  listInviteNotes
} from "./invite-labels";

const MAX_ABRIDGED_NOTE_COUNT = 6;

interface InviteSummaryProps {
  invite: Invite;
  nowTs: number;
  bubbleColors: BubbleColors;
  isAbridged?: boolean;
}

export function InviteSummary({
  invite,
  nowTs,
  bubbleColors,
  isAbridged
}: InviteSummaryProps) {
  const { colors } = useTheme();
  const { isCancelled, schedule } = invite;
  const start = moment(getEventTs(schedule.start));
  const notes = listInviteNotes(invite, nowTs).slice(
    0,
    isAbridged ? MAX_ABRIDGED_NOTE_COUNT : undefined
  );
  const tileBackground =
    bubbleColors === CARD_COLORS && !isCancelled
      ? "primaryContainer"
      : bubbleColors.inset;
  const tileColor = isCancelled ? bubbleColors.secondary : bubbleColors.link;

  return (
    <View>
      <View style={styles.header}>
        <View
          aria-hidden
          style={[styles.tile, { backgroundColor: colors[tileBackground] }]}
        >
          <Text variant="micro" color={tileColor} style={styles.month}>
            {moment.monthsShort(start.month())}
          </Text>
          <Text variant="title" color={tileColor} tabular>
            {start.date()}
          </Text>
        </View>
        <View style={styles.lines}>
          <Text
            variant="label"
            numberOfLines={isAbridged ? 3 : undefined}
            style={isCancelled && styles.cancelled}
          >
            {getInviteTitle(invite)}
          </Text>
          <Text variant="footnote" color={bubbleColors.secondary}>
            {describeSchedule(schedule, nowTs)}
          </Text>
        </View>
      </View>
      {notes.map((note, index) => (
        <CardNote key={index} {...note} bubbleColors={bubbleColors} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.smPlus,
    marginBottom: spacing.xsPlus
  },
  tile: {
    minWidth: 44,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    marginTop: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.bubble
  },
  month: { textTransform: "uppercase" },
  lines: { flex: 1 },
  cancelled: { textDecorationLine: "line-through" }
});
