import type { Network } from "../bridges";
import { selectValues, type Reader } from "../storage";
import {
  listSearchTerms,
  readThreadSummaries,
  type ThreadSummary
} from "../threads";
import type { ChatQuery } from "./types";

export const MAX_RESULT_COUNT = 50;
const MAX_TERM_COUNT = 12;
/** Sorts after every character, which turns a prefix into an index range. */
const MAX_CHARACTER = "\u{10FFFF}";

const HAS_TOKEN_SQL = `AND id IN (
  SELECT threadId FROM room_search_tokens CROSS JOIN indexed_rooms USING (indexId) CROSS JOIN rooms USING (roomId)
  WHERE token BETWEEN ? AND ?)`;

export async function searchChats(
  reader: Reader,
  { text, network, kind }: ChatQuery
): Promise<ThreadSummary[]> {
  const terms = listSearchTerms(text).slice(0, MAX_TERM_COUNT);
  // Emoji and punctuation have no tokens, so a query of nothing else is matched literally.
  const literalText = terms.length === 0 ? text.trim() : "";
  const threadIds = await selectValues<string>(
    reader,
    `SELECT id FROM threads WHERE EXISTS (
       SELECT 1 FROM rooms WHERE threadId = threads.id AND network = coalesce(?, network)
         AND kind = coalesce(?, kind) AND instr(displayName, ?))
     ${terms.map(() => HAS_TOKEN_SQL).join(" ")}
     ORDER BY lastActivityTs DESC, id DESC LIMIT ${MAX_RESULT_COUNT}`,
    [
      network,
      kind ?? null,
      literalText,
      ...terms.flatMap(term => [term, term + MAX_CHARACTER])
    ]
  );
  const threads = await readThreadSummaries(reader, threadIds);
  return threads.sort(
    (first, second) => second.lastActivityTs - first.lastActivityTs
  );
}

/** The networks that have a chat, the most used first. */
export function readChatNetworks(reader: Reader): Promise<Network[]> {
  return selectValues<Network>(
    reader,
    "SELECT network FROM rooms WHERE threadId IS NOT NULL GROUP BY network ORDER BY count(*) DESC, network"
  );
}
