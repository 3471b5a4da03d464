import type { JsonObject } from "../homeserver";
import type { MatrixUser } from "./matrix-user";
import type { RoomMember, SendOptions } from "./room-member";

export const POLL_START_TYPE = "org.matrix.msc3381.poll.start";
export const POLL_VOTE_TYPE = "org.matrix.msc3381.poll.response";
const POLL_END_TYPE = "org.matrix.msc3381.poll.end";
const TEXT_KEY = "org.matrix.msc1767.text";

interface PollDefinition {
  question: string;
  /** Each text is also the option's ID. */
  options: string[];
  maxSelections?: number;
  kind?: "disclosed" | "undisclosed";
}

interface WhatsAppEventDefinition {
  titleHtml: string;
  /** RFC 3339. */
  start: string;
  end?: string;
  paragraphsHtml?: string[];
}

/** Sends a poll inside an `m.room.message`, as the bridges do by default. */
export function sendPoll(
  sender: RoomMember,
  { question, options, maxSelections = 1, kind = "disclosed" }: PollDefinition,
  sendOptions?: SendOptions
): Promise<string> {
  const content = {
    msgtype: "m.text",
    body: [
      question,
      "",
      ...options.map((text, index) => `${index + 1}. ${text}`)
    ].join("\n"),
    [POLL_START_TYPE]: {
      kind: `org.matrix.msc3381.poll.${kind}`,
      max_selections: maxSelections,
      question: { [TEXT_KEY]: question },
      answers: options.map(text => ({ id: text, [TEXT_KEY]: text }))
    }
  };
  return sender.sendEvent("m.room.message", content, sendOptions);
}

function createReference(eventId: string) {
  return { "m.relates_to": { rel_type: "m.reference", event_id: eventId } };
}

export function sendVote(
  sender: RoomMember,
  pollEventId: string,
  answers: string[],
  sendOptions?: SendOptions
): Promise<string> {
  return sender.sendEvent(
    POLL_VOTE_TYPE,
    { ...createReference(pollEventId), [POLL_VOTE_TYPE]: { answers } },
    sendOptions
  );
}

/** A vote whose room key no device has. */
export function sendUndecryptableVote(
  sender: RoomMember,
  pollEventId: string
): Promise<string> {
  return sender.sendEvent("m.room.encrypted", {
    ...createReference(pollEventId),
    algorithm: "m.megolm.v1.aes-sha2",
    session_id: "unknown",
    ciphertext: "AwgA"
  });
}

export function sendPollEnd(
  sender: RoomMember,
  pollEventId: string
): Promise<string> {
  return sender.sendEvent(POLL_END_TYPE, {
    ...createReference(pollEventId),
    [POLL_END_TYPE]: {}
  });
}

export function sendLocation(
  sender: RoomMember,
  geoUri: string,
  description: string,
  sendOptions?: SendOptions
): Promise<string> {
  return sender.sendEvent(
    "m.room.message",
    {
      msgtype: "m.location",
      body: `Location: ${description}`,
      geo_uri: geoUri
    },
    sendOptions
  );
}

/** The message into which the WhatsApp bridge converts an event. */
export function createWhatsAppEventContent({
  titleHtml,
  start,
  end,
  paragraphsHtml = []
}: WhatsAppEventDefinition): JsonObject {
  const formatTime = (time: string) =>
    `<time datetime="${time.replace("+", "&#43;")}">${time}</time>`;
  const times = `Start time: ${formatTime(start)}${end ? `<br>End time: ${formatTime(end)}` : ""}`;
  return {
    msgtype: "m.text",
    body: `#### ${titleHtml}\n\nStart time: ${start}`,
    format: "org.matrix.custom.html",
    formatted_body: `<h4>${titleHtml}</h4>${[times, ...paragraphsHtml].map(html => `<p>${html}</p>`).join("")}`
  };
}

/** "20270326T080000Z". */
export function formatCalendarTime(ts: number): string {
  return new Date(ts).toISOString().replace(/[-:]|\.\d+/g, "");
}

export function createCalendarText(
  method: string,
  eventLines: string[]
): string {
  return [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    `METHOD:${method}`,
    "BEGIN:VEVENT",
    ...eventLines,
    "END:VEVENT",
    "END:VCALENDAR",
    ""
  ].join("\r\n");
}

/** The event declares no size, so only the download can reveal an oversized file. */
export async function sendCalendarFile(
  uploader: MatrixUser,
  sender: RoomMember,
  text: string,
  sendOptions?: SendOptions
): Promise<string> {
  const mimetype = "text/calendar";
  const url = await uploader.uploadMedia(Buffer.from(text), mimetype);
  return sender.sendEvent(
    "m.room.message",
    { msgtype: "m.file", body: "invite.ics", url, info: { mimetype } },
    sendOptions
  );
}
