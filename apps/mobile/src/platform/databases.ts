import {
  isSQLCipher,
  open,
  type DB,
  type Scalar
} from "@op-engineering/op-sqlite";
import type { Database, DatabaseProvider, SqlRow } from "@sheaf/core/storage";
import { DATABASE_DIRECTORY, deletePath } from "./file-system";

const ENCRYPTION_KEY_PATTERN = /^[0-9a-f]{64}$/i;
const DATABASE_FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

/** SQLCipher takes this form as the key itself, and runs any other string through PBKDF2. */
function formatRawKey(encryptionKey: string): string {
  if (!ENCRYPTION_KEY_PATTERN.test(encryptionKey)) {
    throw new Error("encryptionKey must be 64 hexadecimal digits.");
  }
  return `x'${encryptionKey}'`;
}

/** op-sqlite returns a blob as an ArrayBuffer. Converts in place, to avoid a copy of every row. */
function convertBlobs(row: Record<string, Scalar>): SqlRow {
  for (const column in row) {
    const value = row[column];
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  }
  return row as SqlRow;
}

export function openConnection(name: string, encryptionKey: string): DB {
  return open({
    name,
    location: DATABASE_DIRECTORY,
    encryptionKey: formatRawKey(encryptionKey)
  });
}

async function openDatabase(
  name: string,
  encryptionKey: string
): Promise<Database> {
  const connection = openConnection(name, encryptionKey);
  return {
    async execute(sql, parameters = []) {
      const { rows } = await connection.execute(sql, [...parameters]);
      return rows.map(convertBlobs);
    },
    close: () => connection.closeAsync()
  };
}

// op-sqlite's own `delete` needs an open connection and leaves the journal files.
export async function deleteDatabase(name: string): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await deletePath(`${DATABASE_DIRECTORY}/${name}${suffix}`);
  }
}

export function createDatabaseProvider(): DatabaseProvider {
  // Plain SQLite would ignore the key and store every message unencrypted.
  if (!isSQLCipher()) {
    throw new Error(
      'op-sqlite was built without SQLCipher. Set "op-sqlite": { "sqlcipher": true } in package.json and apps/mobile/package.json.'
    );
  }
  return { openDatabase, deleteDatabase };
}
