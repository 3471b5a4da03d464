import { splitIntoBatches } from "../runtime";
import type { SqlRow, SqlValue } from "./database";
import type { Reader, Transaction } from "./store";

/** The right-hand side of `IN`. Bind a JSON array of any length to its one parameter. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** Keeps one call short, and a statement below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 1000;

/** `JSON.stringify` escapes only unpaired surrogates. The first alternative skips an escaped backslash. */
const SURROGATE_ESCAPE_PATTERN = /(\\\\)|\\ud[89a-f]../g;

/** The `SELECT` or `VALUES` part of an `INSERT`. */
interface RowSource {
  sql: string;
  parameters: SqlValue[];
}

/** SQLite would decode an unpaired surrogate to invalid UTF-8. */
function stringifyWellFormed(value: unknown): string {
  return JSON.stringify(value).replace(
    SURROGATE_ESCAPE_PATTERN,
    (_escape, backslash?: string) => backslash ?? "\ufffd"
  );
}

/**
 * One parameter and a short statement, whatever the row count: the driver converts
 * each parameter separately, and op-sqlite compiles the statement on every call.
 */
function createJsonSource(
  rows: readonly SqlRow[],
  columns: readonly string[]
): RowSource {
  const nonNullColumns = columns.filter(column =>
    rows.some(row => row[column] !== null)
  );
  const expressions = columns.map(column =>
    nonNullColumns.includes(column) ? `fields ->> '$.${column}'` : "NULL"
  );
  return {
    // OFFSET prevents flattening, which would parse each row once per column. An upsert requires WHERE.
    sql: `SELECT ${expressions.join()}
      FROM (SELECT jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true`,
    parameters: [stringifyWellFormed(rows)]
  };
}

function createValuesSource(
  rows: readonly SqlRow[],
  columns: readonly string[]
): RowSource {
  const placeholders = `(${columns.map(() => "?").join()})`;
  return {
    sql: `VALUES ${rows.map(() => placeholders).join()}`,
    parameters: rows.flatMap(row => columns.map(column => row[column] ?? null))
  };
}

/**
 * Inserts many rows per statement, because each call crosses into native code.
 * The first row's keys name the columns.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: readonly SqlRow[],
  conflictClause = "ON CONFLICT DO NOTHING"
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  // JSON cannot hold a blob.
  const hasBlobs = Object.values(rows[0]).some(ArrayBuffer.isView);
  const createSource = hasBlobs ? createValuesSource : createJsonSource;

  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const { sql, parameters } = createSource(batch, columns);
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join()}) ${sql} ${conflictClause}`,
      parameters
    );
  }
}

/** Like `insertRows`, but overwrites the given columns of a row that already exists. */
export function upsertRows(
  transaction: Transaction,
  table: string,
  keyColumns: readonly string[],
  rows: readonly SqlRow[]
): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter(column => !keyColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  return insertRows(
    transaction,
    table,
    rows,
    `ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${assignments.join()}`
  );
}

/** The values of a statement that returns one column. */
export async function selectValues<Value extends SqlValue>(
  reader: Reader,
  sql: string,
  parameters?: readonly SqlValue[]
): Promise<Value[]> {
  const rows = await reader.selectRows<Record<string, Value>>(sql, parameters);
  return rows.flatMap(row => Object.values(row));
}
