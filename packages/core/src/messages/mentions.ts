import { removeBridgeSuffix } from "../bridges";
import type { JsonObject } from "../matrix";
import { findMaxBy, groupByKey } from "../runtime";
import type { Reader } from "../storage";
import { buildIsOtherPersonSql } from "./participants";

export interface MentionCandidate {
  userId: string;
  name: string;
  avatarUrl: string | null;
  /** The text that mentions the member: "@Name", or their Matrix ID if the name is not unique. */
  label: string;
}

const USER_LINK_PREFIX = "https://matrix.to/#/";

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** The other people in a group, by name. Empty for a direct chat. */
export async function readMentionCandidates(
  reader: Reader,
  roomId: string
): Promise<MentionCandidate[]> {
  const rows = await reader.selectRows<Omit<MentionCandidate, "label">>(
    `SELECT userId, coalesce(members.displayName, userId) AS name, members.avatarUrl
     FROM rooms JOIN members USING (roomId)
     WHERE roomId = ? AND kind = 'group' AND members.membership = 'join' AND ${buildIsOtherPersonSql("userId")}
     ORDER BY name COLLATE NOCASE`,
    [roomId]
  );
  const rowsByName = groupByKey(rows, row => removeBridgeSuffix(row.name));
  return [...rowsByName].flatMap(([name, members]) => {
    // A name in the form of a Matrix ID could pass for another member's label.
    const isUnique = members.length === 1 && /^[^:]+$/.test(name.trim());
    return members.map(member => ({
      ...member,
      name,
      label: isUnique ? `@${name}` : member.userId
    }));
  });
}

export function escapeHtml(text: string): string {
  return text
    .replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`)
    .replaceAll("\n", "<br>");
}

/** The candidate with the longest label that stands at `index` as a whole word. */
function findCandidateAt(
  text: string,
  index: number,
  candidates: readonly MentionCandidate[]
): MentionCandidate | undefined {
  const isBoundary = (characterIndex: number) =>
    !WORD_CHARACTER_PATTERN.test(text.charAt(characterIndex));
  const matches = candidates.filter(
    ({ label }) =>
      text.startsWith(label, index) &&
      isBoundary(index - 1) &&
      isBoundary(index + label.length)
  );
  return findMaxBy(matches, ({ label }) => label.length);
}

/**
 * The content fields that turn each label in `text` into a mention. Since they
 * follow from the text alone, mentions survive in drafts and edits.
 */
export function buildMentionFields(
  text: string,
  candidates: readonly MentionCandidate[]
): JsonObject {
  const userIds = new Set<string>();
  let html = "";
  let endIndex = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const candidate = findCandidateAt(text, index, candidates);
    if (!candidate || index < endIndex) continue;
    const url = USER_LINK_PREFIX + encodeURIComponent(candidate.userId);
    html += `${escapeHtml(text.slice(endIndex, index))}<a href="${url}">${escapeHtml(candidate.name)}</a>`;
    endIndex = index + candidate.label.length;
    userIds.add(candidate.userId);
  }
  if (userIds.size === 0) return {};
  return {
    format: "org.matrix.custom.html",
    formatted_body: html + escapeHtml(text.slice(endIndex)),
    "m.mentions": { user_ids: [...userIds] }
  };
}
