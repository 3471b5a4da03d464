/** Removes the direction marks and zero-width characters that pasted text often contains. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, "");
}
