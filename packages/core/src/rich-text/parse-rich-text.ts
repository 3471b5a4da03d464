import { readString } from "../matrix";
import type { Message } from "../messages";
import { removeDuplicates } from "../runtime";
import { detectLinks } from "./links";
import { parseHtml } from "./parse-html";
import { PARAGRAPH_STYLE, type Link, type TextBlock } from "./types";

/** More spans would stall the timeline, so the text is shown without its markup or detected links. */
const MAX_SPAN_COUNT = 1000;

type TextSource = Pick<Message, "body" | "content">;

function countSpans(blocks: readonly TextBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.spans.length, 0);
}

function parseFormattedBody({ content }: TextSource): TextBlock[] | null {
  const html = readString(content, "formatted_body");
  if (!html || content.format !== "org.matrix.custom.html") return null;
  const blocks = parseHtml(html) ?? [];
  const spanCount = countSpans(blocks);
  return spanCount > 0 && spanCount <= MAX_SPAN_COUNT ? blocks : null;
}

/** A message's text or caption as at least one block, with its addresses as links. */
export function parseRichText(source: TextSource): TextBlock[] {
  const blocks = parseFormattedBody(source) ?? [
    { ...PARAGRAPH_STYLE, listMarker: null, spans: [{ text: source.body }] }
  ];
  const linkedBlocks = blocks.map(block => ({
    ...block,
    spans: block.spans.flatMap(detectLinks)
  }));
  return countSpans(linkedBlocks) <= MAX_SPAN_COUNT ? linkedBlocks : blocks;
}

/** Each distinct link outside a spoiler, in order. */
export function listLinks(source: TextSource): Link[] {
  const links = parseRichText(source)
    .flatMap(block => block.spans)
    .flatMap(span => (span.link && !span.isSpoiler ? span.link : []));
  return removeDuplicates(links, link => link.url);
}
