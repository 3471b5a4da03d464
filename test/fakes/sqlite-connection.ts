import { DatabaseSync } from "@photostructure/sqlite";
import { getLoadablePath } from "sqlite-vec";

/** Unencrypted SQLite of the phone's minor version, with its extension and its storage of temporary tables. */
export function openSqliteConnection(filePath: string) {
  const connection = new DatabaseSync(filePath, {
    allowExtension: true,
    enableForeignKeyConstraints: false
  });
  connection.enableLoadExtension(true);
  connection.loadExtension(getLoadablePath());
  connection.exec("PRAGMA temp_store = MEMORY");
  return connection;
}
