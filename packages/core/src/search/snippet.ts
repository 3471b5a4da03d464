import { removeExcessMarks } from "../threads";
import {
  isDistinctive,
  listTokens,
  removePluralEnding,
  splitUnspacedWord,
  type Term
} from "./keywords";
import type { SnippetPart } from "./types";

/** A word, an emoji sequence, or one character between them. */
const SEGMENT_PATTERN =
  /[\p{L}\p{M}\p{N}'’]+|\p{So}[\p{So}\p{Sk}\p{M}\p{Cf}]*|./gu;

/** A match that ends within this many characters is visible in a two-line row. */
const VISIBLE_LENGTH = 56;
const LEADING_CONTEXT_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 240;

interface Segment {
  text: string;
  offset: number;
  tokens: string[];
}

function splitIntoSegments(line: string): Segment[] {
  const texts = (line.match(SEGMENT_PATTERN) ?? []).flatMap(splitUnspacedWord);
  const segments: Segment[] = [];
  let offset = 0;
  for (const text of texts) {
    segments.push({
      text,
      offset,
      tokens: text === " " ? [] : listTokens(text)
    });
    offset += text.length;
  }
  return segments;
}

function hasToken(segment: Segment | undefined, queryToken: string): boolean {
  const singular = removePluralEnding(queryToken);
  return (segment?.tokens ?? []).some(
    token => token.startsWith(queryToken) || token === singular
  );
}

function findTermSegments(segments: readonly Segment[], term: Term): Segment[] {
  return segments.flatMap((_, start) =>
    term.every((token, index) => hasToken(segments[start + index], token))
      ? segments.slice(start, start + term.length)
      : []
  );
}

/** A short word counts only in a message that has all of the terms. */
function findMatchingSegments(
  segments: readonly Segment[],
  terms: readonly Term[]
): Set<Segment> {
  const matches = terms.map(term => ({
    term,
    termSegments: findTermSegments(segments, term)
  }));
  const hasAllTerms = matches.every(match => match.termSegments.length > 0);
  return new Set(
    matches
      .filter(match => hasAllTerms || isDistinctive(match.term))
      .flatMap(match => match.termSegments)
  );
}

function getStartOffset(firstMatch: Segment | undefined): number {
  if (!firstMatch) return 0;
  const { offset, text } = firstMatch;
  return offset + text.length > VISIBLE_LENGTH
    ? Math.max(0, offset - LEADING_CONTEXT_LENGTH)
    : 0;
}

/** One line of `text` that starts shortly before the first match. */
export function buildSnippet(
  text: string,
  terms: readonly Term[]
): SnippetPart[] {
  const segments = splitIntoSegments(
    removeExcessMarks(text).normalize().replace(/\s+/g, " ").trim()
  );
  const matchingSegments = findMatchingSegments(segments, terms);
  const startOffset = getStartOffset(
    segments.find(segment => matchingSegments.has(segment))
  );
  const shownSegments = segments.filter(
    ({ offset }) =>
      offset >= startOffset && offset < startOffset + MAX_SNIPPET_LENGTH
  );

  const parts = startOffset > 0 ? [{ text: "…", isMatch: false }] : [];
  for (const segment of shownSegments) {
    const isMatch = matchingSegments.has(segment);
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += segment.text;
    else parts.push({ text: segment.text, isMatch });
  }
  return parts;
}
