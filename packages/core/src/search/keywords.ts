import { splitIntoWords } from "../threads";

/** Thai, Lao, Myanmar, Khmer, Kana, Han and Hangul, where a word can start at any character. */
const UNSPACED_CHARACTER_PATTERN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af\u{20000}-\u{323af}])/u;
/** Emoji, without their skin tones. */
const SYMBOL_PATTERN = /\p{So}/gu;
/** The noun of "l'hôtel". */
const ELIDED_WORD_PATTERN = /['’][\p{L}\p{M}]{3,}/gu;

const MAX_TERM_COUNT = 12;
const MIN_DISTINCTIVE_LENGTH = 4;

/** One word of a query, as consecutive tokens. */
export type Term = readonly string[];

/** Separates each unspaced character, and leaves any other word whole. */
export function splitUnspacedWord(word: string): string[] {
  return word.split(UNSPACED_CHARACTER_PATTERN).filter(Boolean);
}

/** The tokens under which `text` is indexed. None contains ASCII punctuation. */
export function listTokens(text: string): string[] {
  const elidedWords = text.match(ELIDED_WORD_PATTERN) ?? [];
  const words = splitIntoWords([text, ...elidedWords].join(" "));
  const tokens = UNSPACED_CHARACTER_PATTERN.test(words.join(""))
    ? words.flatMap(splitUnspacedWord)
    : words;
  return tokens.concat(text.match(SYMBOL_PATTERN) ?? []);
}

export function listTerms(queryText: string): Term[] {
  const symbols = queryText.match(SYMBOL_PATTERN) ?? [];
  return [...new Set([...splitIntoWords(queryText), ...symbols])]
    .slice(0, MAX_TERM_COUNT)
    .map(splitUnspacedWord);
}

/** False for a short word such as "the", which is no reason to show a message. */
export function isDistinctive(term: Term): boolean {
  return term.length > 1 || term.join("").length >= MIN_DISTINCTIVE_LENGTH;
}

/** Lets "mats" find "mat". The opposite direction is a prefix match. */
export function removePluralEnding(token: string): string {
  return token.replace(/^([a-z]{2,}[^s])s$/, "$1");
}
