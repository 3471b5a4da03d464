import type { Database, SqlRow } from "@sheaf/core/storage";
import initializeSqlite from "@sqlite.org/sqlite-wasm";
import { expose, proxy } from "comlink";
import { registerVectorFunctions } from "./vector-functions";

// Not awaited at the top level: a message that arrives before `expose` is lost.
const poolPromise = initializeSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({})
);

const sqliteWorker = {
  async openDatabase(name: string) {
    const pool = await poolPromise;
    const connection = new pool.OpfsSAHPoolDb(`/${name}`);
    // Enables WAL without shared memory, and saves several file reads per statement.
    connection.exec("PRAGMA locking_mode = EXCLUSIVE");
    registerVectorFunctions(connection);
    return proxy<Database>({
      async execute(sql, parameters = []) {
        return connection.exec({
          sql,
          bind: parameters,
          rowMode: "object",
          returnValue: "resultRows"
        }) as SqlRow[];
      },
      close: async () => connection.close()
    });
  },
  async deleteDatabase(name: string) {
    const pool = await poolPromise;
    for (const suffix of ["", "-journal", "-wal"]) {
      pool.unlink(`/${name}${suffix}`);
    }
  }
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
