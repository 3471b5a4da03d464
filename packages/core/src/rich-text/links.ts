import { find } from "linkifyjs";
import { MAX_TEXT_LENGTH, type TextSpan } from "./types";

const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const USER_LINK_PATTERN = /^(https:\/\/matrix\.to\/#\/(@|%40)|matrix:u\/)/;
/** Chinese and Japanese separate with their comma and full stop instead of a space. */
const WORD_PATTERN = /[^\s、。，]+/g;
/** linkify's time grows with the square of a word's length. */
const MAX_SCANNED_WORD_LENGTH = 256;

export function isSafeUrl(url: string): boolean {
  return SAFE_URL_PATTERN.test(url);
}

export function isUserLink(url: string): boolean {
  return USER_LINK_PATTERN.test(url);
}

/** A word above `MAX_SCANNED_WORD_LENGTH` is a link only as a whole. */
function findLinksInWord(word: string) {
  if (word.length > MAX_SCANNED_WORD_LENGTH)
    return [{ start: 0, end: word.length, href: word }];
  return /[.:]./.test(word) ? find(word, { defaultProtocol: "https" }) : [];
}

function findLinks(text: string) {
  if (text.length > MAX_TEXT_LENGTH) return [];
  return [...text.matchAll(WORD_PATTERN)].flatMap(match =>
    findLinksInWord(match[0]).map(({ start, end, href }) => ({
      start: match.index + start,
      end: match.index + end,
      href
    }))
  );
}

/** Splits `span` at the web and email addresses in its text. */
export function detectLinks(span: TextSpan): TextSpan[] {
  if (span.link || span.isCode || span.isMention) return [span];
  const { text } = span;
  const spans: TextSpan[] = [];
  let endIndex = 0;
  for (const { start, end, href } of findLinks(text)) {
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
