/** The Latin letters that Unicode decomposition leaves as they are. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i"
};
/** Combining accents, variation selectors and apostrophes. Other marks are vowels in many scripts. */
const IGNORED_PATTERN = /[\u0300-\u036f]|[\ufe00-\ufe0f]|['’]|\p{Cf}/gu;
/** Normalizing a run of combining marks takes quadratic time. Unicode's stream-safe format allows 30. */
const EXCESS_MARKS_PATTERN = /(\p{M}{30})\p{M}+/gu;

export function removeExcessMarks(text: string): string {
  return text.replace(EXCESS_MARKS_PATTERN, "$1");
}

/** The words of `text` without case, accents, punctuation or emoji. */
export function splitIntoWords(text: string): string[] {
  const plainText = removeExcessMarks(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_PATTERN, "")
    .replace(/[ßæœøđłı]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
  return plainText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
