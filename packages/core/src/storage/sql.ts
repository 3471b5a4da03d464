import { splitIntoBatches } from "../runtime";
import type { SqlRow, SqlValue } from "./database";
import type { Reader, Transaction } from "./store";

/** The right-hand side of `IN`. Bind a JSON array of any length to its one parameter. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** Far below SQLite's limit of 32,766, so that one call stays short. */
const MAX_PARAMETER_COUNT = 8000;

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
  const placeholders = `(${columns.map(() => "?").join()})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (const batch of splitIntoBatches(rows, batchSize)) {
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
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
