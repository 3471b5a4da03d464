import { z } from "zod";
import { splitIntoBatches } from "../runtime";
import type { SqlValue } from "./database";
import type { Reader, Transaction } from "./store";

/** The right-hand side of `IN`. Bind a JSON array of any length to its one parameter. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** Keeps one call short. */
const ROWS_PER_STATEMENT = 2000;

/** `JSON.stringify` escapes only unpaired surrogates. The first alternative skips an escaped backslash. */
const SURROGATE_ESCAPE_PATTERN = /(\\\\)|\\ud[89a-f]../g;

/** An array or plain object is stored as JSON text. */
export type InsertedRow = Record<string, SqlValue | object>;

/** SQLite would decode an unpaired surrogate to invalid UTF-8. */
function stringifyWellFormed(value: unknown): string {
  const json = JSON.stringify(value);
  if (!json.includes("\\ud")) return json;
  return json.replace(
    SURROGATE_ESCAPE_PATTERN,
    (_escape, backslash?: string) => backslash ?? "\ufffd"
  );
}

/**
 * JSON cannot hold a blob, so it travels as hexadecimal text.
 * Without a JIT compiler, the encoder of `@scure/base` takes four times as long.
 */
function encodeBlob(value: unknown): unknown {
  return value instanceof Uint8Array ? z.util.uint8ArrayToHex(value) : value;
}

/**
 * A `SELECT` of `rows` with one JSON parameter. `VALUES` would be slower: the driver
 * converts each parameter separately, and op-sqlite compiles a statement on every call.
 */
function buildRowQuery(
  rows: readonly InsertedRow[],
  columns: readonly string[]
) {
  const sentColumns = columns.filter(column =>
    rows.some(row => row[column] !== null)
  );
  const isBlobColumn = (column: string) =>
    rows[0]?.[column] instanceof Uint8Array;
  const expressions = columns.map(column => {
    if (!sentColumns.includes(column)) return "NULL";
    const expression = `value ->> '$[${sentColumns.indexOf(column)}]'`;
    return isBlobColumn(column) ? `unhex(${expression})` : expression;
  });
  const tuples = rows.map(row => sentColumns.map(column => row[column]));
  return {
    // An upsert requires WHERE.
    sql: `SELECT ${expressions.join()} FROM jsonb_each(?) WHERE true`,
    parameter: stringifyWellFormed(
      columns.some(isBlobColumn)
        ? tuples.map(tuple => tuple.map(encodeBlob))
        : tuples
    )
  };
}

/**
 * Inserts many rows per statement, because each call crosses into native code.
 * The first row names the columns, and shows which of them hold blobs.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: readonly InsertedRow[],
  conflictClause = "ON CONFLICT DO NOTHING"
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const { sql, parameter } = buildRowQuery(batch, columns);
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join()}) ${sql} ${conflictClause}`,
      [parameter]
    );
  }
}

/** Like `insertRows`, but overwrites the given columns of a row that already exists. */
export function upsertRows(
  transaction: Transaction,
  table: string,
  keyColumns: readonly string[],
  rows: readonly InsertedRow[]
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

/** The SQL expression of each field of `Row`. None may be a blob or a JSON value, as `->` returns. */
export type ColumnExpressions<Row> = Record<keyof Row, string>;

/**
 * Selects `columns` with `clauses`, which start at `FROM`. For wide rows: each travels
 * as one JSON text, because the driver converts each value separately.
 */
export async function selectWideRows<Row>(
  reader: Reader,
  columns: ColumnExpressions<Row>,
  clauses: string,
  parameters: readonly SqlValue[]
): Promise<Row[]> {
  const fields = Object.entries<string>(columns).map(
    ([name, expression]) => `'${name}', ${expression}`
  );
  const texts = await selectValues<string>(
    reader,
    `SELECT json_object(${fields.join()}) AS fields ${clauses}`,
    parameters
  );
  return texts.map(text => JSON.parse(text) as Row);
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
