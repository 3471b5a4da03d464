import { splitIntoWords } from "./name-words";
import { getNationalDigits, getSignificantDigits } from "./phone-forms";

/** Kana, Han and Hangul, in which names are written without spaces. */
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;
const NUMBER_QUERY_PATTERN = /^[^\p{L}\d]*\d[^\p{L}]*$/u;
/** Bounds the rows that one name, which a remote party chooses, can add. */
const MAX_INDEXED_LENGTH = 100;

function listWordTokens(word: string): string[] {
  if (!UNSPACED_SCRIPT_PATTERN.test(word)) return [word];
  const characters = [...word];
  return characters.map((_, index) => characters.slice(index).join(""));
}

/** The terms of a query, each of which must be the prefix of a token. A number is one term. */
export function listSearchTerms(text: string): string[] {
  return NUMBER_QUERY_PATTERN.test(text)
    ? [getSignificantDigits(text)]
    : splitIntoWords(text);
}

export function listSearchTokens(
  names: readonly string[],
  phone: string | null
): string[] {
  const nameTokens = names
    .filter(Boolean)
    .map(name => name.slice(0, MAX_INDEXED_LENGTH))
    .flatMap(name => [...splitIntoWords(name), ...listSearchTerms(name)])
    .flatMap(listWordTokens);
  const phoneTokens = phone
    ? [getSignificantDigits(phone), getNationalDigits(phone)]
    : [];
  return [...new Set([...nameTokens, ...phoneTokens])];
}
