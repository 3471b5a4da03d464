import { listPairs } from "../runtime";
import { selectValues, type Reader } from "../storage";
import { readThreadSummaries, type MatchKeyKind } from "../threads";
import { findMatch, MAX_THREADS_PER_KEY, type Match } from "./match-rules";
import type { SuggestionList } from "./types";

const SUGGESTION_PAGE_SIZE = 30;
/** Rules out a common first name without reading its rooms. Allows for threads of 10 rooms each. */
const MAX_ROWS_PER_KEY = MAX_THREADS_PER_KEY * 10;

interface KeyHolder {
  threadId: string;
  keyKind: MatchKeyKind;
}

interface Candidate extends Match {
  id: string;
  threadIds: string[];
}

/** One row for each key that several threads share. A note to self is no one's match. */
function readSharedKeys(reader: Reader) {
  return reader.selectRows<{ holders: string; threadCount: number }>(
    `SELECT json_group_array(json_object('threadId', threadId, 'keyKind', keyKind)) AS holders,
       count(DISTINCT threadId) AS threadCount
     FROM match_keys CROSS JOIN indexed_rooms USING (indexId)
       CROSS JOIN rooms USING (roomId) CROSS JOIN identities USING (roomId)
     WHERE matchKey IN (SELECT matchKey FROM match_keys GROUP BY matchKey HAVING count(*) BETWEEN 2 AND ${MAX_ROWS_PER_KEY})
       AND threadId IS NOT NULL AND NOT EXISTS (SELECT 1 FROM own_ghosts WHERE userId = peerUserId)
     GROUP BY matchKey HAVING threadCount BETWEEN 2 AND ${MAX_THREADS_PER_KEY}`
  );
}

/** The candidate IDs of the thread pairs that hold a separated pair of rooms. */
async function readSeparatedPairIds(reader: Reader): Promise<Set<string>> {
  return new Set(
    await selectValues<string>(
      reader,
      `SELECT min(rooms.threadId, other.threadId) || ' ' || max(rooms.threadId, other.threadId)
       FROM room_preferences CROSS JOIN rooms USING (roomId)
         CROSS JOIN json_each(separatedRoomIds) AS separated
         CROSS JOIN rooms AS other ON other.roomId = separated.value`
    )
  );
}

/** Each undecided pair of threads with its strongest match, strongest first. */
async function readCandidates(reader: Reader): Promise<Candidate[]> {
  const separatedPairIds = await readSeparatedPairIds(reader);
  const candidatesById = new Map<string, Candidate>();
  for (const { holders, threadCount } of await readSharedKeys(reader)) {
    for (const [first, second] of listPairs(
      JSON.parse(holders) as KeyHolder[]
    )) {
      const match = findMatch(first.keyKind, second.keyKind, threadCount);
      if (!match || first.threadId === second.threadId) continue;
      const threadIds = [first.threadId, second.threadId].sort();
      const id = threadIds.join(" ");
      const bestRank = candidatesById.get(id)?.rank ?? Infinity;
      if (match.rank < bestRank && !separatedPairIds.has(id))
        candidatesById.set(id, { ...match, id, threadIds });
    }
  }
  return [...candidatesById.values()].sort(
    (first, second) =>
      first.rank - second.rank || (first.id < second.id ? -1 : 1)
  );
}

export async function readSuggestions(reader: Reader): Promise<SuggestionList> {
  const candidates = await readCandidates(reader);
  const page = candidates.slice(0, SUGGESTION_PAGE_SIZE);
  const threads = await readThreadSummaries(
    reader,
    page.flatMap(candidate => candidate.threadIds)
  );
  return {
    totalCount: candidates.length,
    suggestions: page.flatMap(({ id, reason, threadIds }) => {
      const [threadA, threadB] = threads.filter(thread =>
        threadIds.includes(thread.id)
      );
      return threadA && threadB ? { id, reason, threadA, threadB } : [];
    })
  };
}
