import { find } from "linkifyjs";
import type { TextSpan } from "./types";

const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const USER_LINK_PATTERN = /^(https:\/\/matrix\.to\/#\/(@|%40)|matrix:u\/)/;

export function isSafeUrl(url: string): boolean {
  return SAFE_URL_PATTERN.test(url);
}

export function isUserLink(url: string): boolean {
  return USER_LINK_PATTERN.test(url);
}

/** Splits `span` at the web and email addresses in its text. */
export function detectLinks(span: TextSpan): TextSpan[] {
  if (span.link || span.isCode || span.isMention) return [span];
  const { text } = span;
  const spans: TextSpan[] = [];
  let endIndex = 0;
  for (const { start, end, href } of find(text, { defaultProtocol: "https" })) {
    if (!isSafeUrl(href)) continue;
    const link = { url: href, isDisguised: false };
    spans.push(
      { ...span, text: text.slice(endIndex, start) },
      { ...span, text: text.slice(start, end), link }
    );
    endIndex = end;
  }
  spans.push({ ...span, text: text.slice(endIndex) });
  return spans.filter(part => part.text !== "");
}
