// Neither table references rooms: both outlive the cache when a session expires.
export const OUTBOX_SCHEMA = [
  `CREATE TABLE outbox (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     txnId TEXT NOT NULL UNIQUE,
     roomId TEXT NOT NULL,
     type TEXT NOT NULL,
     content TEXT NOT NULL,
     kind TEXT,
     body TEXT NOT NULL,
     mediaUrl TEXT,
     ts INTEGER NOT NULL,
     sendState TEXT NOT NULL DEFAULT 'queued',
     failureCount INTEGER NOT NULL DEFAULT 0,
     firstAttemptTs INTEGER,
     attemptDeviceId TEXT,
     eventId TEXT
   ) STRICT`,
  "CREATE INDEX outbox_by_room ON outbox (roomId)",

  `CREATE TABLE drafts (
     roomId TEXT PRIMARY KEY,
     text TEXT NOT NULL
   ) STRICT`
];
