import type { Connection } from "./connection";

export interface IndexSchema {
  name: string;
  /** A top-level property name, or several for a compound key. */
  keyPath: string | string[];
  isUnique: boolean;
}

export interface ObjectStoreSchema {
  name: string;
  indexes: IndexSchema[];
}

export interface DatabaseSchema {
  name: string;
  /** 0 until the database has been created. */
  version: number;
  objectStores: ObjectStoreSchema[];
}

export function createSchemaTable(connection: Connection): void {
  connection.execute(
    `CREATE TABLE IF NOT EXISTS database_schemas (
       name TEXT PRIMARY KEY,
       schema_json TEXT NOT NULL
     ) STRICT`
  );
}

export function loadSchema(
  connection: Connection,
  name: string
): DatabaseSchema {
  const [row] = connection.execute(
    "SELECT schema_json FROM database_schemas WHERE name = ?",
    [name]
  );
  return row
    ? JSON.parse(String(row.schema_json))
    : { name, version: 0, objectStores: [] };
}

export function saveSchema(
  connection: Connection,
  schema: DatabaseSchema
): void {
  connection.execute("INSERT OR REPLACE INTO database_schemas VALUES (?, ?)", [
    schema.name,
    JSON.stringify(schema)
  ]);
}
