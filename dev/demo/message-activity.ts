import {
  buildEdit,
  buildReaction,
  buildReply
} from "../../test/bridges/relations";
import type { JsonObject } from "../../test/homeserver";
import type { Person } from "./data/types";
import type { DemoRoom } from "./room-factory";

/** How a text message is written, and what happens to it afterwards. */
export interface MessageActivity {
  msgtype?: "m.emote" | "m.notice";
  html?: string;
  /** Their name must occur in the text. */
  mentions?: Person;
  /** The text of an earlier message in the room. */
  replyTo?: string;
  reactions?: [Person, string][];
  editedText?: string;
  redaction?: "deleted" | "disappeared";
}

type ActiveMessage = MessageActivity & { sender: Person; text: string };

function buildHtml(room: DemoRoom, { text, html, mentions }: ActiveMessage) {
  if (!mentions) return html;
  const url = `https://matrix.to/#/${room.getMember(mentions).userId}`;
  return text.replace(mentions.name, `<a href="${url}">$&</a>`);
}

export function buildTextContent(
  room: DemoRoom,
  message: ActiveMessage,
  eventIdsByText: ReadonlyMap<string, string>
): JsonObject {
  const { text, replyTo, msgtype = "m.text" } = message;
  const quotedId = replyTo && eventIdsByText.get(replyTo);
  if (replyTo && !quotedId)
    throw new Error(`No earlier message has the text "${replyTo}"`);
  const html = buildHtml(room, message);
  return {
    ...(quotedId && buildReply(quotedId, text)),
    ...(html && { format: "org.matrix.custom.html", formatted_body: html }),
    msgtype,
    body: text
  };
}

/** Sends the reactions, edit and redaction of the message `eventId`. */
export async function sendActivity(
  room: DemoRoom,
  eventId: string,
  { sender, reactions = [], editedText, redaction }: ActiveMessage
): Promise<void> {
  for (const [person, key] of reactions) {
    const content = buildReaction(eventId, key);
    await room.getMember(person).sendEvent("m.reaction", content);
  }
  if (editedText) {
    const content = buildEdit(eventId, editedText);
    await room.sendEvent(sender, { type: "m.room.message", content });
  }
  if (redaction) {
    const reason =
      redaction === "disappeared" ? "Message disappeared" : undefined;
    await room.getMember(sender).redact(eventId, reason);
  }
}
