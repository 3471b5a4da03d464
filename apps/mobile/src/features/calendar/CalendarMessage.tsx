import { isAttachmentMessage } from "@sheaf/core/attachments";
import { useTranslation } from "react-i18next";
import { useCurrentTime } from "../../app/hooks";
import type { Action } from "../../components/ui";
import { FileCard } from "../media/bubbles/FileCard";
import { getBubbleColors } from "../thread/bubble-colors";
import { CardFrame, CardNote } from "../thread/cards";
import { useMessageHandlers } from "../thread/message-handlers";
import type { MessageBodyProps } from "../thread/MessageBody";
import { MessageText } from "../thread/text/MessageText";
import { ANSWER_ICONS, describeAnswer, type InviteNote } from "./invite-labels";
import { InviteCard } from "./InviteCard";
import { useCalendarContent } from "./useCalendarContent";

/** An .ics file or a WhatsApp event: an invite if it holds one, or else an ordinary file with a note. */
export function CalendarMessage({
  eventId,
  ...bodyProps
}: MessageBodyProps & { eventId: string }) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const { openActions } = useMessageHandlers();
  const { message } = bodyProps;
  const bubbleColors = getBubbleColors(message.direction);
  const { content, loadStatus, retryLoad } = useCalendarContent(
    message.roomId,
    eventId
  );

  function getFileNote(): InviteNote & { action?: Action } {
    if (content?.type === "answer")
      return {
        icon: ANSWER_ICONS[content.answer.response],
        text: describeAnswer(content.answer, nowTs)
      };
    if (content?.type === "problem")
      return {
        icon: "information-circle-outline",
        text: t(`calendar.file.${content.problem}`)
      };
    return {
      icon: "calendar-outline",
      text: t(`calendar.file.${loadStatus}`),
      action:
        loadStatus === "failed"
          ? { label: t("common.retry"), onPress: retryLoad }
          : undefined
    };
  }

  if (content?.type === "invite") {
    return (
      <CardFrame {...bodyProps}>
        <InviteCard
          message={{ ...message, eventId }}
          invite={content.invite}
          nowTs={nowTs}
        />
      </CardFrame>
    );
  }
  if (!isAttachmentMessage(message)) return <MessageText {...bodyProps} />;
  return (
    <CardFrame {...bodyProps}>
      <FileCard
        message={message}
        secondaryColor={bubbleColors.secondary}
        onLongPress={() => openActions(message)}
      />
      <CardNote {...getFileNote()} bubbleColors={bubbleColors} />
    </CardFrame>
  );
}
