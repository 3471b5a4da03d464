import type { SqlRow } from "../../../storage";
import type { Connection } from "./connection";
import { encodeKey, encodeOptionalKey } from "./key-encoding";
import {
  buildFilter,
  buildOrder,
  getIndexColumn,
  quoteIdentifier,
  type RecordQuery
} from "./record-query";
import type { IndexSchema, ObjectStoreSchema } from "./schema";
import { decodeValue, encodeValue } from "./value-encoding";

export interface StoredRecord {
  /** The index key if the record was read through an index, otherwise the primary key. */
  key: unknown;
  primaryKey: unknown;
  value: unknown;
}

function extractIndexKey(value: unknown, { keyPath }: IndexSchema): unknown {
  const properties: Record<string, unknown> = Object(value);
  return Array.isArray(keyPath)
    ? keyPath.map(name => properties[name])
    : properties[keyPath];
}

/**
 * The SQLite table of one object store. Each IndexedDB index is a column with a
 * partial SQLite index, so that writing a record takes one statement.
 */
export class RecordTable {
  private readonly name: string;
  private readonly table: string;

  constructor(
    private readonly connection: Connection,
    databaseName: string,
    readonly schema: ObjectStoreSchema
  ) {
    this.name = `${databaseName}/${schema.name}`;
    this.table = quoteIdentifier(this.name);
  }

  createTable(): void {
    this.connection.execute(
      `CREATE TABLE ${this.table} (
         key TEXT PRIMARY KEY,
         key_json TEXT NOT NULL,
         value_json TEXT NOT NULL
       ) STRICT`
    );
  }

  dropTable(): void {
    this.connection.execute(`DROP TABLE ${this.table}`);
  }

  createIndex(index: IndexSchema): void {
    const column = getIndexColumn(index);
    this.connection.execute(
      `ALTER TABLE ${this.table} ADD COLUMN ${column} TEXT`
    );
    for (const { primaryKey, value } of this.selectRecords({})) {
      this.connection.execute(
        `UPDATE ${this.table} SET ${column} = ? WHERE key = ?`,
        [
          encodeOptionalKey(extractIndexKey(value, index)),
          encodeKey(primaryKey)
        ]
      );
    }
    const indexName = quoteIdentifier(`${this.name}/${index.name}`);
    const definition = index.isUnique
      ? `UNIQUE INDEX ${indexName} ON ${this.table} (${column})`
      : `INDEX ${indexName} ON ${this.table} (${column}, key)`;
    this.connection.execute(`CREATE ${definition} WHERE ${column} IS NOT NULL`);
    this.schema.indexes.push(index);
  }

  selectValues(query: RecordQuery): unknown[] {
    return this.selectRows("value_json", query).map(row =>
      decodeValue(row.value_json)
    );
  }

  selectPrimaryKeys(query: RecordQuery): unknown[] {
    return this.selectRows("key_json", query).map(row =>
      decodeValue(row.key_json)
    );
  }

  selectRecords(query: RecordQuery): StoredRecord[] {
    return this.selectRows("key_json, value_json", query).map(row => {
      const primaryKey = decodeValue(row.key_json);
      const value = decodeValue(row.value_json);
      const key = query.index
        ? extractIndexKey(value, query.index)
        : primaryKey;
      return { key, primaryKey, value };
    });
  }

  countRecords(query: RecordQuery): number {
    const filter = buildFilter(query);
    const [row] = this.connection.execute(
      `SELECT count(*) AS record_count FROM ${this.table} WHERE ${filter.sql}`,
      filter.parameters
    );
    return Number(row?.record_count);
  }

  insertRecord(key: unknown, value: unknown): void {
    this.writeRecord(key, value, "");
  }

  /** INSERT OR REPLACE would delete another record that has the same unique index key. */
  upsertRecord(key: unknown, value: unknown): void {
    const assignments = [
      "value_json",
      ...this.schema.indexes.map(getIndexColumn)
    ].map(column => `${column} = excluded.${column}`);
    this.writeRecord(
      key,
      value,
      `ON CONFLICT (key) DO UPDATE SET ${assignments.join(", ")}`
    );
  }

  deleteRecords(query: RecordQuery): void {
    const filter = buildFilter(query);
    this.connection.execute(
      `DELETE FROM ${this.table} WHERE ${filter.sql}`,
      filter.parameters
    );
  }

  private selectRows(columns: string, query: RecordQuery): SqlRow[] {
    const filter = buildFilter(query);
    // A limit of 0 means "unlimited" in IndexedDB, as -1 does in SQLite.
    const limit = query.limit || -1;
    return this.connection.execute(
      `SELECT ${columns} FROM ${this.table} WHERE ${filter.sql} ORDER BY ${buildOrder(query)} LIMIT ${limit}`,
      filter.parameters
    );
  }

  private writeRecord(
    key: unknown,
    value: unknown,
    conflictClause: string
  ): void {
    const parameters = [
      encodeKey(key),
      encodeValue(key),
      encodeValue(value),
      ...this.schema.indexes.map(index =>
        encodeOptionalKey(extractIndexKey(value, index))
      )
    ];
    const placeholders = parameters.map(() => "?").join(", ");
    this.connection.execute(
      `INSERT INTO ${this.table} VALUES (${placeholders}) ${conflictClause}`,
      parameters
    );
  }
}
