import type { MatchKeyKind } from "../threads";
import type { MatchReason } from "./types";

/** A key that more threads share identifies no one. The limit also keeps the pair count linear. */
export const MAX_THREADS_PER_KEY = 10;

interface MatchRule {
  reason: MatchReason;
  keyKinds: [MatchKeyKind, MatchKeyKind];
  maxThreadCount?: number;
}

/** Strongest first. Two derived keys never match: "Ana Keller" and "Ana Klein" both shorten to "Ana K". */
const MATCH_RULES: MatchRule[] = [
  { reason: "addressBook", keyKinds: ["addressBook", "addressBook"] },
  { reason: "numberVariant", keyKinds: ["number", "number"] },
  { reason: "numberInName", keyKinds: ["numberInName", "number"] },
  { reason: "numberInName", keyKinds: ["numberInName", "nationalNumber"] },
  { reason: "numberInName", keyKinds: ["numberInName", "numberInName"] },
  { reason: "formerNumber", keyKinds: ["formerNumber", "number"] },
  { reason: "sameName", keyKinds: ["fullName", "fullName"] },
  { reason: "similarName", keyKinds: ["fullName", "shortName"] },
  { reason: "similarName", keyKinds: ["spelling", "spelling"] },
  {
    reason: "similarName",
    keyKinds: ["fullName", "firstName"],
    maxThreadCount: 2
  }
];

export interface Match {
  reason: MatchReason;
  /** Lower is stronger. */
  rank: number;
}

/** What it means that two of the `threadCount` threads with one key have it as these kinds. */
export function findMatch(
  firstKind: MatchKeyKind,
  secondKind: MatchKeyKind,
  threadCount: number
): Match | null {
  const rank = MATCH_RULES.findIndex(
    ({ keyKinds: [left, right], maxThreadCount = MAX_THREADS_PER_KEY }) =>
      threadCount <= maxThreadCount &&
      ((left === firstKind && right === secondKind) ||
        (left === secondKind && right === firstKind))
  );
  const rule = MATCH_RULES[rank];
  return rule ? { reason: rule.reason, rank } : null;
}
