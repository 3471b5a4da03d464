import { rm } from "node:fs/promises";
import path from "node:path";
import type { SynchronousDatabase } from "@sheaf/core/crypto/store";
import type { Database, DatabaseProvider, SqlRow } from "@sheaf/core/storage";
import { openSqliteConnection } from "./sqlite-connection";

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
  const connection = openSqliteConnection(filePath);
  const statements = new Map<string, ReturnType<typeof connection.prepare>>();

  return {
    execute(sql, parameters = []) {
      onStatement?.(sql);
      const statement =
        statements.get(sql) ?? connection.prepare(disableFsyncInTests(sql));
      statements.set(sql, statement);
      return statement.all(...parameters) as SqlRow[];
    },
    close: () => connection.close()
  };
}

/** The driver's rows have no prototype, and its blobs belong to another realm under Jest. */
function copyRow(row: SqlRow): SqlRow {
  const copy = { ...row };
  for (const column in copy) {
    const value = copy[column];
    if (value && typeof value === "object")
      copy[column] = new Uint8Array(value);
  }
  return copy;
}

export function openNodeDatabase(
  filePath: string,
  onStatement?: (sql: string) => void
): Database {
  const database = openSynchronousDatabase(filePath, onStatement);
  return {
    execute: async (sql, parameters = []) =>
      database.execute(sql, [...parameters]).map(copyRow),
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
