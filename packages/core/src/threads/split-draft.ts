export type RoomDraft = { roomId: string; text: string };

/** Between the drafts that a merge has brought into one thread. */
export const DRAFT_SEPARATOR = "\n\n";

/**
 * Assigns the edited `text` of a thread to the rooms of its `drafts`, so that each
 * part stays in the room where it was begun and follows that room in an unmerge.
 */
export function splitDraft(
  drafts: readonly RoomDraft[],
  text: string
): RoomDraft[] {
  const [first, ...laterDrafts] = drafts;
  const last = laterDrafts.at(-1);
  if (!first || text.trim() === "") return [];
  if (!last) return [{ roomId: first.roomId, text }];

  const prefix = first.text + DRAFT_SEPARATOR;
  if (text.startsWith(prefix))
    return [first, ...splitDraft(laterDrafts, text.slice(prefix.length))];
  if (text.endsWith(last.text)) {
    const earlierText = text
      .slice(0, -last.text.length)
      .replace(/\n{1,2}$/, "");
    return [...splitDraft(drafts.slice(0, -1), earlierText), last];
  }
  if (text.includes(DRAFT_SEPARATOR)) {
    const paragraphs = text.split(DRAFT_SEPARATOR);
    const paragraphCount = Math.min(
      first.text.split(DRAFT_SEPARATOR).length,
      paragraphs.length - 1
    );
    return [
      ...splitDraft(
        [first],
        paragraphs.slice(0, paragraphCount).join(DRAFT_SEPARATOR)
      ),
      ...splitDraft(
        laterDrafts,
        paragraphs.slice(paragraphCount).join(DRAFT_SEPARATOR)
      )
    ];
  }
  return splitDraft(
    [drafts.find(draft => text.includes(draft.text)) ?? first],
    text
  );
}
