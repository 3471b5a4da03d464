import { rm } from "node:fs/promises";
import path from "node:path";
import type { SynchronousDatabase } from "@sheaf/core/crypto/store";
import type { Database, DatabaseProvider, SqlRow } from "@sheaf/core/storage";
import Libsql from "libsql";
import { getLoadablePath } from "sqlite-vec";

/** No test simulates a power loss, so commits skip fsync under Jest. Benchmarks keep it. */
function disableFsyncInTests(sql: string): string {
  return process.env.NODE_ENV === "test" &&
    sql.startsWith("PRAGMA synchronous =")
    ? "PRAGMA synchronous = OFF"
    : sql;
}

/** Calls `onStatement` before each statement, and prepares each SQL text once. */
export function openSynchronousDatabase(
  filePath: string,
  onStatement?: (sql: string) => void
): SynchronousDatabase {
  const connection = new Libsql(filePath);
  connection.loadExtension(getLoadablePath());
  const preparedStatements = new Map<
    string,
    ReturnType<typeof prepareStatement>
  >();

  function prepareStatement(sql: string) {
    const statement = connection.prepare(disableFsyncInTests(sql));
    return { statement, returnsRows: statement.columns().length > 0 };
  }

  return {
    execute(sql, parameters = []) {
      onStatement?.(sql);
      const prepared = preparedStatements.get(sql) ?? prepareStatement(sql);
      preparedStatements.set(sql, prepared);
      if (prepared.returnsRows)
        return prepared.statement.all(parameters) as SqlRow[];
      prepared.statement.run(parameters);
      return [];
    },
    close: () => connection.close()
  };
}

/** libsql returns a blob as an ArrayBuffer, the only object that a row can hold. */
function convertBlobs(row: SqlRow): SqlRow {
  for (const column in row) {
    const value = row[column];
    if (value && typeof value === "object") row[column] = new Uint8Array(value);
  }
  return row;
}

export function openNodeDatabase(
  filePath: string,
  onStatement?: (sql: string) => void
): Database {
  const database = openSynchronousDatabase(filePath, onStatement);
  return {
    execute: async (sql, parameters = []) =>
      database.execute(sql, [...parameters]).map(convertBlobs),
    close: async () => database.close()
  };
}

/** Real, unencrypted SQLite files in `directory`. */
export function createNodeDatabaseProvider(
  directory: string,
  onStatement?: (sql: string) => void
): DatabaseProvider {
  return {
    openDatabase: async name =>
      openNodeDatabase(path.join(directory, name), onStatement),
    async deleteDatabase(name) {
      for (const suffix of ["", "-wal", "-shm"]) {
        await rm(path.join(directory, name + suffix), { force: true });
      }
    }
  };
}
