import {
  selectValues,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import type { Account, Profile } from "./types";

/** What the user wrote and the homeserver does not have. Every other table is a cache. */
const USER_DATA_TABLES = [
  "account",
  "outbox",
  "drafts",
  "voice_drafts",
  "watch_replies",
  "scheduled_messages",
  "reminders",
  "room_preferences"
];

export interface AccountRecord {
  account: Account;
  profile: Profile;
  isDeviceRevoked: boolean;
  syncToken: string | null;
}

interface AccountRow {
  homeserverName: string;
  homeserverUrl: string;
  supportsPassword: number;
  supportsSso: number;
  userId: string;
  ownDisplayName: string | null;
  ownAvatarUrl: string | null;
  deviceId: string;
  isDeviceRevoked: number;
  syncToken: string | null;
}

export async function readAccountRecord(
  reader: Reader
): Promise<AccountRecord | null> {
  const [row] = await reader.selectRows<AccountRow>("SELECT * FROM account");
  if (!row) return null;
  const homeserver = {
    name: row.homeserverName,
    baseUrl: row.homeserverUrl,
    supportsPassword: Boolean(row.supportsPassword),
    supportsSso: Boolean(row.supportsSso)
  };
  return {
    account: { homeserver, userId: row.userId, deviceId: row.deviceId },
    profile: { displayName: row.ownDisplayName, avatarUrl: row.ownAvatarUrl },
    isDeviceRevoked: Boolean(row.isDeviceRevoked),
    syncToken: row.syncToken
  };
}

/** Keeps the sync token of an existing record. */
export function saveAccount(
  transaction: Transaction,
  { homeserver, userId, deviceId }: Account
): Promise<void> {
  const row = {
    id: 1,
    homeserverName: homeserver.name,
    homeserverUrl: homeserver.baseUrl,
    supportsPassword: Number(homeserver.supportsPassword),
    supportsSso: Number(homeserver.supportsSso),
    userId,
    deviceId,
    isDeviceRevoked: 0
  };
  return upsertRows(transaction, "account", ["id"], [row]);
}

/** Deletes everything cached from the homeserver. Drafts, reminders and unsent messages wait for the same user. */
export async function markDeviceRevoked(
  transaction: Transaction
): Promise<void> {
  // In order of creation, because triggers write to later tables. Emptying a virtual table's shadow tables would corrupt it.
  const tables = await selectValues<string>(
    transaction,
    `SELECT name FROM pragma_table_list
     WHERE type IN ('virtual', 'table') AND name NOT LIKE 'sqlite%'
     ORDER BY (SELECT rowid FROM sqlite_schema WHERE sqlite_schema.name = pragma_table_list.name)`
  );
  for (const table of tables) {
    if (!USER_DATA_TABLES.includes(table))
      await transaction.execute(`DELETE FROM ${table}`);
  }
  await transaction.execute("DELETE FROM outbox WHERE sendState = 'sent'");
  await transaction.execute(
    "UPDATE account SET isDeviceRevoked = 1, syncToken = NULL"
  );
}
