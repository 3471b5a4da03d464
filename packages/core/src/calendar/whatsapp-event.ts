import { DomUtils, parseDocument } from "htmlparser2";
import { readString } from "../matrix";
import type { Message } from "../messages";
import { formatInstant } from "./event-times";
import type { ScheduledEvent } from "./types";

const LOCATION_PREFIX = "Location:";
/** Without line breaks. Bounds the depth of the tree, which `DomUtils` walks recursively. */
const MAX_TAG_COUNT = 200;

/** Reads the Markdown `body` of an event, for a summary that has no `formatted_body`. */
export function extractWhatsAppEventTitle(body: string): string | null {
  return /^#### (.+)\n+Start time: /.exec(body)?.[1] ?? null;
}

/** Reads the HTML into which the WhatsApp bridge converts an event. Null for any other message. */
export function parseWhatsAppEvent({
  eventId,
  network,
  content
}: Pick<Message, "eventId" | "network" | "content">): ScheduledEvent | null {
  const html = readString(content, "formatted_body");
  if (network !== "whatsapp" || !eventId || !html?.startsWith("<h4>"))
    return null;

  const markup = html.replace(/<br\s*\/?>/g, "\n");
  const tagCount = markup.split("<").length - 1;
  if (tagCount > MAX_TAG_COUNT) return null;

  const document = parseDocument(markup);
  const findElements = (tagName: string) =>
    DomUtils.getElementsByTagName(tagName, document);
  const headingNodes = findElements("h4")[0]?.children ?? [];
  const times = findElements("time");
  const [startTs = NaN, endTs = NaN] = times.map(time =>
    Date.parse(time.attribs.datetime ?? "")
  );
  if (Number.isNaN(startTs)) return null;

  const paragraphs = findElements("p")
    .filter(paragraph => paragraph !== times[0]?.parent)
    .map(paragraph => DomUtils.textContent(paragraph).trim());
  const locationParagraph = paragraphs.find(text =>
    text.startsWith(LOCATION_PREFIX)
  );
  return {
    uid: eventId,
    recurrenceId: null,
    includesLaterOccurrences: false,
    sequence: 0,
    title: DomUtils.textContent(headingNodes.filter(DomUtils.isText)).trim(),
    location: locationParagraph?.slice(LOCATION_PREFIX.length).trim() ?? "",
    description: paragraphs
      .filter(text => text !== locationParagraph)
      .join("\n"),
    schedule: {
      start: formatInstant(startTs),
      end: formatInstant(endTs > startTs ? endTs : startTs),
      isAllDay: false,
      unknownZone: null
    },
    recurrence: null,
    // The bridge adds the word in an element of its own, so a title cannot imitate it.
    isCancelled: DomUtils.textContent(
      headingNodes.filter(DomUtils.isTag)
    ).includes("(Canceled)")
  };
}
