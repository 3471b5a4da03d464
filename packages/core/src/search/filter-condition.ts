import { THREAD_ID_SQL } from "../messages";
import type { SqlValue } from "../storage";
import type { SearchFilter } from "./types";

/** An SQL condition on a `roomId` column. */
export function buildFilterCondition({ network, threadId }: SearchFilter): {
  sql: string;
  parameters: SqlValue[];
} {
  if (network === null && threadId === null)
    return { sql: "TRUE", parameters: [] };
  return {
    sql: `roomId IN (
      SELECT roomId FROM rooms
      WHERE network = coalesce(?, network) AND (? IS NULL OR threadId = ${THREAD_ID_SQL}))`,
    parameters: [network, threadId, threadId]
  };
}
