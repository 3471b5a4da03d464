import type { DatabaseProvider } from "@sheaf/core/storage";
import { wrap } from "comlink";
import type { SqliteWorker } from "./sqlite-worker";

/** Real, unencrypted SQLite. It runs in a worker, where OPFS has synchronous file access. */
export function createDatabaseProvider(): DatabaseProvider {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL("./sqlite-worker.ts", import.meta.url), {
      type: "module"
    })
  );
  // Plain objects, because React's development build reads every property of a prop.
  return {
    async openDatabase(name) {
      const database = await worker.openDatabase(name);
      return {
        execute: (sql, parameters) => database.execute(sql, parameters),
        close: () => database.close()
      };
    },
    deleteDatabase: name => worker.deleteDatabase(name)
  };
}
