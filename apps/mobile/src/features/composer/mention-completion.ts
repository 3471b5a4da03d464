import type { MentionCandidate } from "@sheaf/core/messages";
import { splitIntoWords } from "@sheaf/core/threads";

/** An "@" that starts a word, with the characters between it and the cursor. */
export interface MentionQuery {
  text: string;
  startIndex: number;
  endIndex: number;
}

export function findMentionQuery(
  text: string,
  cursorIndex: number
): MentionQuery | null {
  const precedingText = text.slice(0, cursorIndex);
  const word = precedingText.split(/\s/).at(-1) ?? "";
  if (!word.startsWith("@")) return null;
  const endIndex = precedingText.length;
  return { text: word.slice(1), startIndex: endIndex - word.length, endIndex };
}

/** The candidates with a word in their name that starts with the query, ignoring case and accents. */
export function filterCandidates(
  candidates: readonly MentionCandidate[],
  query: MentionQuery
): MentionCandidate[] {
  const prefixes = splitIntoWords(query.text);
  return candidates.filter(({ name }) =>
    prefixes.every(prefix =>
      splitIntoWords(name).some(word => word.startsWith(prefix))
    )
  );
}

export function completeMention(
  text: string,
  { startIndex, endIndex }: MentionQuery,
  { label }: MentionCandidate
): string {
  const followingText = text.slice(endIndex).replace(/^ /, "");
  return `${text.slice(0, startIndex)}${label} ${followingText}`;
}
