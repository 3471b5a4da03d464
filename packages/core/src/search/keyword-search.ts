import { selectValues, type Reader } from "../storage";
import { buildFilterCondition } from "./filter-condition";
import { isDistinctive, removePluralEnding, type Term } from "./keywords";
import type { SearchFilter } from "./types";

const MAX_PARTIAL_MATCH_COUNT = 20;

interface MatchQuery {
  expression: string;
  orderBy: "search_tokens.rowid DESC" | "rank";
  limit: number;
}

/** Tokens contain no quotation mark, so nothing that the user types becomes FTS5 syntax. */
function buildTermExpression(term: Term, wildcard: "" | "*"): string {
  const phrase = term.join(" ");
  const singular = removePluralEnding(phrase);
  return singular === phrase
    ? `"${phrase}"${wildcard}`
    : `("${phrase}"${wildcard} OR "${singular}")`;
}

function findMatches(
  reader: Reader,
  filter: SearchFilter,
  { expression, orderBy, limit }: MatchQuery
): Promise<number[]> {
  const condition = buildFilterCondition(filter);
  return selectValues<number>(
    reader,
    `SELECT messageId FROM search_tokens CROSS JOIN search_documents ON id = search_tokens.rowid
     WHERE search_tokens MATCH ? AND ${condition.sql} ORDER BY ${orderBy} LIMIT ?`,
    [expression, ...condition.parameters, limit]
  );
}

/** The IDs of the messages with every term: as whole words, then as prefixes, each newest first. */
export async function findAllTermMatches(
  reader: Reader,
  terms: readonly Term[],
  filter: SearchFilter,
  limit: number
): Promise<number[]> {
  if (terms.length === 0) return [];
  const findNewest = (wildcard: "" | "*") =>
    findMatches(reader, filter, {
      expression: terms
        .map(term => buildTermExpression(term, wildcard))
        .join(" AND "),
      orderBy: "search_tokens.rowid DESC",
      limit
    });

  const wordMatchIds = await findNewest("");
  if (wordMatchIds.length === limit) return wordMatchIds;
  const prefixMatchIds = await findNewest("*");
  return [...new Set([...wordMatchIds, ...prefixMatchIds])].slice(0, limit);
}

/** The IDs of the messages with at least one distinctive term, by BM25. */
export async function findPartialMatches(
  reader: Reader,
  terms: readonly Term[],
  filter: SearchFilter
): Promise<number[]> {
  const distinctiveTerms = terms.filter(isDistinctive);
  if (terms.length < 2 || distinctiveTerms.length === 0) return [];
  return findMatches(reader, filter, {
    expression: distinctiveTerms
      .map(term => buildTermExpression(term, ""))
      .join(" OR "),
    orderBy: "rank",
    limit: MAX_PARTIAL_MATCH_COUNT
  });
}
