import type { SqlRow, SqlValue } from "../../storage";

/** One SQLite connection whose statements run on the calling thread. */
export interface SynchronousDatabase {
  /** Runs one statement with positional `?` parameters and returns its rows, if any. */
  execute(sql: string, parameters?: SqlValue[]): SqlRow[];
  close(): void;
}

export interface SynchronousDatabaseProvider {
  /** Opens or creates the file `name`. `encryptionKey` is 32 bytes as 64 hexadecimal digits. */
  openDatabase(
    name: string,
    encryptionKey: string
  ): Promise<SynchronousDatabase>;
  /** Deletes the closed file `name` with its journal files. A missing file is not an error. */
  deleteDatabase(name: string): Promise<void>;
}
