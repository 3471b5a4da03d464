import type { Reader } from "../storage";
import { findAllTermMatches, findPartialMatches } from "./keyword-search";
import type { Term } from "./keywords";
import { findSimilarMessages, type QueryEmbedding } from "./semantic-search";
import type { SearchFilter } from "./types";

/** The constant k of reciprocal rank fusion. */
const RANK_OFFSET = 60;
/** Fixed, so that the order of the first results does not depend on the requested page. */
const FUSED_KEYWORD_COUNT = 100;

export interface ParsedQuery extends SearchFilter {
  terms: readonly Term[];
  embedding: QueryEmbedding | null;
}

/** Reciprocal rank fusion. The earlier ranking wins a tie. */
function fuseRankings(rankings: readonly (readonly number[])[]): number[] {
  const scores = new Map<number, number>();
  for (const ranking of rankings) {
    ranking.forEach((id, index) => {
      scores.set(id, (scores.get(id) ?? 0) + 1 / (RANK_OFFSET + index + 1));
    });
  }
  return [...scores]
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .map(([id]) => id);
}

/** The IDs of the best `limit` messages. Partial keyword matches come last, since most are noise. */
export async function rankMessages(
  reader: Reader,
  { terms, embedding, ...filter }: ParsedQuery,
  limit: number
): Promise<number[]> {
  const keywordIds = await findAllTermMatches(
    reader,
    terms,
    filter,
    Math.max(limit, FUSED_KEYWORD_COUNT)
  );
  const similarIds = embedding
    ? await findSimilarMessages(reader, embedding, filter)
    : [];
  const rankedIds = new Set([
    ...fuseRankings([keywordIds.slice(0, FUSED_KEYWORD_COUNT), similarIds]),
    ...keywordIds
  ]);
  const partialIds =
    rankedIds.size < limit
      ? await findPartialMatches(reader, terms, filter)
      : [];
  return [...new Set([...rankedIds, ...partialIds])].slice(0, limit);
}
