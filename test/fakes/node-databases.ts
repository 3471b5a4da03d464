import { rm } from "node:fs/promises";
import path from "node:path";
import type { Database, DatabaseProvider, SqlRow } from "@sheaf/core/storage";
import Libsql from "libsql";
import { getLoadablePath } from "sqlite-vec";

export function openNodeDatabase(filePath: string): Database {
  const connection = new Libsql(filePath);
  connection.loadExtension(getLoadablePath());
  return {
    async execute(sql, parameters = []) {
      const statement = connection.prepare(sql);
      if (statement.columns().length > 0) {
        return statement.all([...parameters]) as SqlRow[];
      }
      statement.run([...parameters]);
      return [];
    },
    async close() {
      connection.close();
    }
  };
}

/** Real, unencrypted SQLite files in `directory`. */
export function createNodeDatabaseProvider(
  directory: string
): DatabaseProvider {
  return {
    openDatabase: async name => openNodeDatabase(path.join(directory, name)),
    async deleteDatabase(name) {
      for (const suffix of ["", "-wal", "-shm"]) {
        await rm(path.join(directory, name + suffix), { force: true });
      }
    }
  };
}
