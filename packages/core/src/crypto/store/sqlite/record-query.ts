import { encodeKey } from "./key-encoding";
import { KeyRange } from "./key-range";
import type { IndexSchema } from "./schema";

export interface RecordQuery {
  /** The index to filter and sort by. Without one, the primary key is used. */
  index?: IndexSchema;
  /** One key or a `KeyRange`. Null and undefined match every record. */
  keys?: unknown;
  /** Matches only records that sort after this position. */
  after?: { key: unknown; primaryKey: unknown };
  limit?: number;
}

interface Condition {
  sql: string;
  keys: unknown[];
}

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

export function getIndexColumn(index: IndexSchema): string {
  return quoteIdentifier(`index_${index.name}`);
}

export function buildOrder({ index }: RecordQuery): string {
  return index ? `${getIndexColumn(index)}, key` : "key";
}

function buildKeyConditions(column: string, keys: unknown): Condition[] {
  if (keys === undefined || keys === null) {
    return [{ sql: `${column} IS NOT NULL`, keys: [] }];
  }
  if (!(keys instanceof KeyRange)) {
    return [{ sql: `${column} = ?`, keys: [keys] }];
  }
  return [
    { operator: keys.lowerOpen ? ">" : ">=", key: keys.lower },
    { operator: keys.upperOpen ? "<" : "<=", key: keys.upper }
  ]
    .filter(bound => bound.key !== undefined)
    .map(bound => ({
      sql: `${column} ${bound.operator} ?`,
      keys: [bound.key]
    }));
}

/** Returns the expression of a WHERE clause and its parameters. */
export function buildFilter(query: RecordQuery): {
  sql: string;
  parameters: string[];
} {
  const { index, keys, after } = query;
  const conditions = buildKeyConditions(
    index ? getIndexColumn(index) : "key",
    keys
  );
  if (after) {
    conditions.unshift(
      index
        ? {
            sql: `(${buildOrder(query)}) > (?, ?)`,
            keys: [after.key, after.primaryKey]
          }
        : { sql: "key > ?", keys: [after.primaryKey] }
    );
  }
  return {
    sql: conditions.map(condition => condition.sql).join(" AND "),
    parameters: conditions.flatMap(condition => condition.keys.map(encodeKey))
  };
}
