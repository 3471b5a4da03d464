import { splitIntoBatches } from "../runtime";
import type { SearchDocument } from "./documents";

/** About the 32 tokens that the model reads. */
const MAX_PASSAGE_WORD_COUNT = 20;
/** Up to this length, a text of several sentences is still about one thing. */
const SHORT_TEXT_WORD_COUNT = 12;
const WINDOW_WORD_COUNT = 8;
const WINDOW_STRIDE = 4;
/** Bounds the work that one message can cause. Enough for about 7 minutes of speech. */
const MAX_PASSAGE_COUNT = 256;

const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?…])\s|\n/;

const listWords = (text: string): string[] => text.match(/\S+/g) ?? [];

function splitIntoSentences(text: string): string[][] {
  const sentences =
    listWords(text).length <= SHORT_TEXT_WORD_COUNT
      ? [text]
      : text.split(SENTENCE_BOUNDARY_PATTERN);
  return sentences.flatMap(sentence =>
    splitIntoBatches(listWords(sentence), MAX_PASSAGE_WORD_COUNT)
  );
}

/** A transcript has no punctuation, so overlapping windows replace its sentences. */
function splitIntoWindows(transcript: string): string[][] {
  const words = listWords(transcript);
  const windows: string[][] = [];
  for (let start = 0; start < words.length; start += WINDOW_STRIDE) {
    windows.push(words.slice(start, start + WINDOW_WORD_COUNT));
    if (start + WINDOW_WORD_COUNT >= words.length) break;
  }
  return windows;
}

/** The texts that each get a vector. One vector for several topics would match none of them. */
export function listPassages({
  body,
  transcript
}: Pick<SearchDocument, "body" | "transcript">): string[] {
  return [...splitIntoSentences(body), ...splitIntoWindows(transcript)]
    .slice(0, MAX_PASSAGE_COUNT)
    .map(words => words.join(" "));
}
