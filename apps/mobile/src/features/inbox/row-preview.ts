import type { SendState } from "@sheaf/core/messages";
import type { InboxThread, Snippet } from "@sheaf/core/threads";
import type { IconName } from "../../components/ui";
import { i18n } from "../../i18n";
import { formatPlaybackTime } from "../media/media-labels";
import { summarizeMessage } from "../thread/message-summary";

/** The second line of an inbox row. */
export interface RowPreview {
  text: string;
  isDraft?: boolean;
  /** Set on another person's message in a group. */
  senderName?: string;
  /** Set on the user's own message. */
  sendState?: SendState;
  icon?: IconName;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** The first word of `name`, unless that is a title such as "Dr." or part of a phone number. */
function getFirstName(name: string): string {
  return /^[\p{L}\p{M}'-]{2,}(?= )/u.exec(name)?.[0] ?? name;
}

function appendVoiceDuration(text: string, { kind, details }: Snippet): string {
  return kind === "voice" &&
    details?.type === "attachment" &&
    details.durationMs
    ? `${text} ${formatPlaybackTime(details.durationMs)}`
    : text;
}

export function buildRowPreview({
  kind,
  snippet,
  draft,
  unread
}: Pick<InboxThread, "kind" | "snippet" | "draft" | "unread">): RowPreview {
  // A draft must not hide a message that needs the user's attention.
  if (draft !== null && unread === 0 && snippet?.sendState !== "failed") {
    return { text: collapseWhitespace(draft), isDraft: true };
  }
  if (!snippet) return { text: i18n.t("thread.noMessages") };

  const { icon, text } = summarizeMessage(snippet);
  const showsSender =
    kind === "group" &&
    snippet.direction === "inbound" &&
    snippet.kind !== "emote";
  const showsSendState =
    snippet.direction === "outbound" && snippet.kind !== "deleted";
  return {
    text: appendVoiceDuration(collapseWhitespace(text), snippet),
    senderName: showsSender ? getFirstName(snippet.senderName) : undefined,
    sendState: showsSendState ? snippet.sendState : undefined,
    icon: icon ?? undefined
  };
}
