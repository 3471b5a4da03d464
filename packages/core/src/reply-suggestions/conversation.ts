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

/** Links to Matrix, and user IDs, room IDs and aliases, which a mention puts into the body. */
const MATRIX_ID_PATTERN =
  /(https:\/\/matrix\.to\/|matrix:(?=\w+\/)|mxc:\/\/)\S+|[@!#][\w.=/+-]{1,255}:([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])(:\d+)?/gi;

type ConversationMessage = Pick<Message, "kind" | "body" | "direction">;

function isWritten({ kind, body, direction }: ConversationMessage): boolean {
  return direction !== "system" && WRITTEN_KINDS.includes(kind) && body !== "";
}

function formatBody(body: string): string {
  const line = body.replace(MATRIX_ID_PATTERN, "[ID]").replace(/\s+/g, " ");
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
