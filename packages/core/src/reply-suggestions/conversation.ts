import type { Message, MessageKind } from "../messages";

const MESSAGE_COUNT = 10;
/** Keeps ten messages within a small model's context. */
const MAX_MESSAGE_LENGTH = 1000;

/** The kinds whose body a person wrote. For a photo or video it is the caption. */
const WRITTEN_KINDS: readonly MessageKind[] = [
  "text",
  "notice",
  "emote",
  "image",
  "video"
];

const MATRIX_ID_PATTERNS = [
  // Links.
  /(https:\/\/matrix\.to\/|matrix:(?=\w+\/)|mxc:\/\/)\S+/gi,
  // User IDs, room IDs and aliases, but not a time such as "@7:30".
  /[@!#](?!\d\d?:\d\d)[\w.=/+-]{1,255}:([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])(:\d+)?/gi,
  // The same, percent-encoded in the link of a web client.
  /(%40|%21|%23|!)[\w.%-]{1,255}%3A[\w-]+(\.[\w-]+)*/gi,
  // Event IDs, and from room version 12 room IDs, are a hash without a server name.
  /[!$][\w-]{43}/g
];

type ConversationMessage = Pick<Message, "kind" | "body" | "direction">;

function isWritten({ kind, body, direction }: ConversationMessage): boolean {
  return direction !== "system" && WRITTEN_KINDS.includes(kind) && body !== "";
}

function formatBody(body: string): string {
  let line = body.replace(/\s+/g, " ");
  for (const pattern of MATRIX_ID_PATTERNS)
    line = line.replace(pattern, "[ID]");
  return [...line].slice(0, MAX_MESSAGE_LENGTH).join("");
}

/**
 * Everything that the AI server learns about a thread: one line for each written
 * message among the last ten, without its sender's name. Null unless
 * the latest message is another person's and has text.
 */
export function formatConversation(
  newestFirstMessages: readonly ConversationMessage[]
): string | null {
  const [latestMessage] = newestFirstMessages;
  if (latestMessage?.direction !== "inbound" || !isWritten(latestMessage))
    return null;

  const messages = newestFirstMessages
    .slice(0, MESSAGE_COUNT)
    .filter(isWritten)
    .reverse();
  return messages
    .map(
      ({ direction, body }) =>
        `${direction === "outbound" ? "Me" : "Them"}: ${formatBody(body)}`
    )
    .join("\n");
}
