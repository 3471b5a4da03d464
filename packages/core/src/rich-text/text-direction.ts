/** Hebrew, Arabic and the other scripts whose lines start at the right. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A paragraph takes the direction of its first letter. */
export function isRightToLeft(text: string): boolean {
  const [firstLetter = ""] = /\p{L}/u.exec(text) ?? [];
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter);
}
