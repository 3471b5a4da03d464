import { ACCOUNT_SCHEMA } from "./schema/account";
import { BRIDGE_SCHEMA } from "./schema/bridges";
import { CALENDAR_SCHEMA } from "./schema/calendar";
import { CONTACT_SCHEMA } from "./schema/contacts";
import { CRYPTO_SCHEMA } from "./schema/crypto";
import { EVENT_SCHEMA } from "./schema/events";
import { MEDIA_SCHEMA } from "./schema/media";
import { NOTIFICATION_SCHEMA } from "./schema/notifications";
import { OUTBOX_SCHEMA } from "./schema/outbox";
import { ROOM_SCHEMA } from "./schema/rooms";
import { SCHEDULING_SCHEMA } from "./schema/scheduling";
import { SEARCH_SCHEMA } from "./schema/search";
import { THREAD_SCHEMA } from "./schema/threads";
import { TRANSCRIPT_SCHEMA } from "./schema/transcripts";
import type { Store } from "./store";

export interface Migration {
  version: number;
  statements: readonly string[];
}

/** In ascending order. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      ...ACCOUNT_SCHEMA,
      ...BRIDGE_SCHEMA,
      ...ROOM_SCHEMA,
      ...EVENT_SCHEMA,
      ...MEDIA_SCHEMA,
      ...CALENDAR_SCHEMA,
      ...TRANSCRIPT_SCHEMA,
      ...SEARCH_SCHEMA,
      ...CRYPTO_SCHEMA,
      ...THREAD_SCHEMA,
      ...CONTACT_SCHEMA,
      ...SCHEDULING_SCHEMA,
      ...NOTIFICATION_SCHEMA,
      ...OUTBOX_SCHEMA
    ]
  }
];

/** Applies each pending migration in one transaction with its version number. */
export async function applyMigrations(
  store: Store,
  migrations: readonly Migration[]
): Promise<void> {
  const [row] = await store.read(reader =>
    reader.selectRows<{ user_version: number }>("PRAGMA user_version")
  );
  const storedVersion = row?.user_version ?? 0;
  const latestVersion = migrations.at(-1)?.version ?? 0;
  if (storedVersion > latestVersion) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${latestVersion}`
    );
  }

  for (const { version, statements } of migrations) {
    if (version <= storedVersion) continue;
    await store.write(async transaction => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
