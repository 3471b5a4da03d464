import { isAttachmentMessage } from "@sheaf/core/attachments";
import { isTextMessage, type Message } from "@sheaf/core/messages";
import { CalendarMessage } from "../calendar/CalendarMessage";
import { LocationCard } from "../location/LocationCard";
import { AttachmentBody } from "../media/bubbles/AttachmentBody";
import { PollCard } from "../polls/PollCard";
import { VoiceCard } from "../voice/bubble/VoiceCard";
import { isLargeEmoji } from "./bubble-frame";
import { parseMessageCard } from "./cards";
import { LargeEmoji } from "./text/LargeEmoji";
import { MessageText } from "./text/MessageText";
import { SummaryText } from "./text/SummaryText";

export interface MessageBodyProps {
  message: Message;
  showsNetworkName: boolean;
}

/** Selects the renderer for a message. Each renderer places the `MessageFooter` itself. */
export function MessageBody(props: MessageBodyProps) {
  const { message } = props;
  const card = parseMessageCard(message);
  // The key keeps an open sheet from passing to the next message of a recycled row.
  switch (card?.type) {
    case "poll":
      return <PollCard key={message.key} {...props} poll={card.poll} />;
    case "location":
      return <LocationCard {...props} location={card.location} />;
    case "calendar":
      return (
        <CalendarMessage key={message.key} {...props} eventId={card.eventId} />
      );
  }
  if (isAttachmentMessage(message) && message.kind === "voice")
    return <VoiceCard key={message.key} {...props} message={message} />;
  if (isAttachmentMessage(message))
    return <AttachmentBody {...props} message={message} />;
  if (isLargeEmoji(message)) return <LargeEmoji {...props} />;
  if (isTextMessage(message)) return <MessageText {...props} />;
  return <SummaryText {...props} />;
}
