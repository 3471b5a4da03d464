import { isAttachmentMessage } from "@sheaf/core/attachments";
import { isTextMessage, type Message } from "@sheaf/core/messages";
import { AttachmentBody } from "../media/bubbles/AttachmentBody";
import { isLargeEmoji } from "./bubble-frame";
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
  if (isAttachmentMessage(message))
    return <AttachmentBody {...props} message={message} />;
  if (isLargeEmoji(message)) return <LargeEmoji {...props} />;
  if (isTextMessage(message)) return <MessageText {...props} />;
  return <SummaryText {...props} />;
}
