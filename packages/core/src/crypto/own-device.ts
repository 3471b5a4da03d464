import { insertRows, type Reader, type Store } from "../storage";

export interface OwnDeviceRow {
  signingKey: string;
  isVerified: number;
  backupVersion: string | null;
  restoredBackupVersion: string | null;
}

/** Undefined until the engine has opened for the first time. */
export async function readOwnDevice(
  reader: Reader
): Promise<OwnDeviceRow | undefined> {
  const [row] = await reader.selectRows<OwnDeviceRow>(
    "SELECT * FROM own_device"
  );
  return row;
}

/** Stores `signingKey` unless the device already has one, and returns the stored key. */
export function registerSigningKey(
  store: Store,
  signingKey: string
): Promise<string | undefined> {
  return store.write(async transaction => {
    await insertRows(transaction, "own_device", [{ id: 1, signingKey }]);
    return (await readOwnDevice(transaction))?.signingKey;
  });
}

export function updateOwnDevice<Column extends keyof OwnDeviceRow>(
  store: Store,
  column: Column,
  value: OwnDeviceRow[Column]
): Promise<void> {
  return store.write(async transaction => {
    await transaction.execute(`UPDATE own_device SET ${column} = ?`, [value]);
    transaction.markChanged("security");
  });
}

/** Makes screens read again after a change that only the crypto store or the homeserver holds. */
export function announceSecurityChange(store: Store): Promise<void> {
  return store.write(async transaction => transaction.markChanged("security"));
}
