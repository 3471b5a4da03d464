// No table here references rooms: all outlive the cache when a session expires.
export const OUTBOX_SCHEMA = [
  `CREATE TABLE outbox (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     txnId TEXT NOT NULL UNIQUE,
     roomId TEXT NOT NULL,
     type TEXT NOT NULL,
     content TEXT NOT NULL,
     -- Local input for a step before sending, such as an upload, which replaces content. Null once it is done.
     preparation TEXT,
     replyToEventId TEXT,
     -- 'edit', 'delete' or 'react', and the message on which it shows.
     action TEXT,
     targetEventId TEXT,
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
  `CREATE TRIGGER delete_changes_of_redacted_event AFTER UPDATE OF redaction ON events
   BEGIN DELETE FROM outbox WHERE targetEventId = NEW.eventId; END`,

  `CREATE TABLE drafts (
     roomId TEXT PRIMARY KEY,
     text TEXT NOT NULL
   ) STRICT`,

  `CREATE TABLE voice_drafts (
     id TEXT PRIMARY KEY,
     roomId TEXT NOT NULL,
     durationMs REAL NOT NULL,
     -- A JSON array.
     levels TEXT NOT NULL,
     audio BLOB NOT NULL
   ) STRICT`,

  // The result of each reply from the watch, which can deliver a request twice.
  `CREATE TABLE watch_replies (
     requestId TEXT PRIMARY KEY,
     status TEXT NOT NULL,
     txnId TEXT
   ) STRICT, WITHOUT ROWID`
];
