import { extractWhatsAppEventTitle } from "@sheaf/core/calendar";
import { extractLocationDescription } from "@sheaf/core/location";
import type { Message, MessageKind } from "@sheaf/core/messages";
import { getNetworkName } from "../../components/network/network-names";
import type { IconName } from "../../components/ui";
import { formatMessageTime, i18n } from "../../i18n";

type TextKind = "text" | "notice" | "emote";

const KIND_ICONS: Record<Exclude<MessageKind, TextKind>, IconName> = {
  image: "image-outline",
  video: "videocam-outline",
  audio: "musical-notes-outline",
  voice: "mic",
  file: "document-text-outline",
  sticker: "happy-outline",
  location: "location-outline",
  poll: "stats-chart-outline",
  undecrypted: "lock-closed-outline",
  deleted: "ban-outline",
  unsupported: "help-circle-outline"
};

/** The kinds whose `body` is a caption, file name, address, question or fallback text. */
const KINDS_WITH_DETAIL: readonly MessageKind[] = [
  "image",
  "video",
  "audio",
  "file",
  "location",
  "poll",
  "unsupported"
];

export interface MessageSummary {
  /** Null for text. */
  icon: IconName | null;
  text: string;
}

function extractDetail(kind: MessageKind, body: string): string {
  if (!KINDS_WITH_DETAIL.includes(kind)) return "";
  // The lines after a poll's question list its options.
  if (kind === "poll") return body.replace(/\n[^]*/, "");
  return kind === "location"
    ? extractLocationDescription(body).replaceAll("\n", ", ")
    : body;
}

/** Null unless the message is a calendar file or a WhatsApp event. */
function describeCalendarEvent(kind: MessageKind, body: string): string | null {
  if (kind === "file" && /\.ics$/i.test(body))
    return i18n.t("thread.calendarFile");
  const title = kind === "text" ? extractWhatsAppEventTitle(body) : null;
  return title && i18n.t("thread.calendarEvent", { title });
}

/** Describes a message of any kind in words. */
export function summarizeMessage({
  kind,
  body,
  senderName
}: Pick<Message, "kind" | "body" | "senderName">): MessageSummary {
  const eventText = describeCalendarEvent(kind, body);
  if (eventText) return { icon: "calendar-outline", text: eventText };
  if (kind === "text" || kind === "notice") return { icon: null, text: body };
  if (kind === "emote") {
    return { icon: null, text: i18n.t("thread.emote", { senderName, body }) };
  }
  const icon = KIND_ICONS[kind];
  const label = i18n.t(`thread.kinds.${kind}`);
  const detail = extractDetail(kind, body);
  return {
    icon,
    text: detail ? i18n.t("thread.kindWithDetail", { label, detail }) : label
  };
}

export function getSenderName({
  direction,
  senderName
}: Pick<Message, "direction" | "senderName">): string {
  return direction === "outbound" ? i18n.t("thread.ownSenderName") : senderName;
}

export function getSendStatus({ sendState, isRead }: Message) {
  return sendState === "sent" && isRead ? "read" : sendState;
}

export function getAccessibilityLabel(message: Message): string {
  const quotedMessage = message.replyTo?.message;
  const parts = [
    getSenderName(message),
    summarizeMessage(message).text,
    quotedMessage &&
      i18n.t("thread.quote.label", { name: getSenderName(quotedMessage) }),
    message.editCount > 0 && i18n.t("thread.edited"),
    getNetworkName(message.network),
    formatMessageTime(message.ts),
    message.direction === "outbound" &&
      i18n.t(`thread.sendStates.${getSendStatus(message)}`)
  ];
  return parts.filter(Boolean).join(", ");
}
