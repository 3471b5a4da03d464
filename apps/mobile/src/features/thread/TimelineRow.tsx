import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentTime } from "../../app/hooks";
import { arePropsEqual } from "../../components/compare-props";
import { Icon } from "../../components/ui";
import { formatDayLabel } from "../../i18n";
import { iconSizes } from "../../theme";
import { JumpHighlight } from "./JumpHighlight";
import { summarizeMembershipChanges } from "./membership-summary";
import { summarizeMessage } from "./message-summary";
import { MessageRow } from "./MessageRow";
import type { TimelineItem } from "./timeline-items";
import { TimelinePill } from "./TimelinePill";
import { ANCHOR_HEIGHT } from "./useTimelineScroll";

interface TimelineRowProps {
  item: TimelineItem;
  isGroup: boolean;
  isHighlighted: boolean;
}

function DateDivider({ dayTs }: { dayTs: number }) {
  const nowTs = useCurrentTime();
  return <TimelinePill role="heading" label={formatDayLabel(dayTs, nowTs)} />;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  isGroup,
  isHighlighted
}: TimelineRowProps) {
  const { t } = useTranslation();
  switch (item.type) {
    case "message":
      return (
        <View>
          {isHighlighted && <JumpHighlight />}
          <MessageRow item={item} isGroup={isGroup} />
        </View>
      );
    case "membership":
      return <TimelinePill label={summarizeMembershipChanges(item.changes)} />;
    case "disappeared":
      return (
        <TimelinePill
          label={t("thread.disappeared", { count: item.eventIds.length })}
          leading={<Icon name="timer-outline" size={iconSizes.inline} />}
        />
      );
    case "system":
      return <TimelinePill label={summarizeMessage(item.message).text} />;
    case "date":
      return <DateDivider dayTs={item.dayTs} />;
    case "anchor":
      return <View style={{ height: ANCHOR_HEIGHT }} />;
    case "unread":
      return (
        <TimelinePill
          role="heading"
          isAccented
          label={t("thread.unreadCount", { count: item.unreadCount })}
        />
      );
  }
}, arePropsEqual);
