/** Keeps the first `maxLength` code points of `text`, and appends an ellipsis if it has more. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two code units, so the rest of a long text is never split.
  const keptText = [...text.slice(0, 2 * maxLength)]
    .slice(0, maxLength)
    .join("");
  return keptText.length < text.length ? `${keptText}…` : text;
}
