export type SqlValue = string | number | null | Uint8Array;

export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. It runs concurrent calls one at a time, in their order. */
export interface Database {
  /** Runs one statement with positional `?` parameters and returns its rows, if any. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseProvider {
  /** Opens or creates the file `name`. `encryptionKey` is 32 bytes as 64 hexadecimal digits. */
  openDatabase(name: string, encryptionKey: string): Promise<Database>;
  /** Deletes the closed file `name` with its journal files. A missing file is not an error. */
  deleteDatabase(name: string): Promise<void>;
}
