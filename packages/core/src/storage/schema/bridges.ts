export const BRIDGE_SCHEMA = [
  // What the app has learned about a bridge. One that is known only by its rooms has no row.
  `CREATE TABLE bridges (
     botUserId TEXT PRIMARY KEY,
     -- Confirmed by the user or reported through the well-known file.
     isTrusted INTEGER NOT NULL DEFAULT 0,
     network TEXT,
     commandPrefix TEXT,
     provisioningUrl TEXT,

     -- Homeserver time of the latest list of logins, and of a command that got no answer.
     listedTs INTEGER,
     unansweredTs INTEGER,

     -- Device time of the latest status query, and how many in a row found a problem.
     checkedTs INTEGER,
     failedCheckCount INTEGER NOT NULL DEFAULT 0
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE bridge_logins (
     botUserId TEXT NOT NULL,
     loginId TEXT NOT NULL,
     name TEXT NOT NULL,
     state TEXT NOT NULL,
     lastError TEXT,
     updatedTs INTEGER NOT NULL,
     PRIMARY KEY (botUserId, loginId)
   ) STRICT, WITHOUT ROWID`,

  // The latest that a bot has said about one of the user's events.
  `CREATE TABLE delivery_reports (
     eventId TEXT NOT NULL,
     botUserId TEXT NOT NULL,
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     status TEXT NOT NULL,
     reason TEXT,
     reportTs INTEGER NOT NULL,
     isResent INTEGER NOT NULL DEFAULT 0,
     PRIMARY KEY (eventId, botUserId)
   ) STRICT, WITHOUT ROWID`,

  // Secrets that were sent to a bot and are still readable on the homeserver.
  `CREATE TABLE pending_redactions (
     txnId TEXT PRIMARY KEY,
     roomId TEXT NOT NULL,
     sentTs INTEGER NOT NULL
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE join_queue (
     id INTEGER PRIMARY KEY,
     roomId TEXT NOT NULL UNIQUE,
     -- 'bridge' or 'user'.
     source TEXT NOT NULL,
     -- 'pending', 'joined' or 'refused'.
     status TEXT NOT NULL DEFAULT 'pending',
     viaServerName TEXT,
     -- When the user asked for this room.
     requestedTs INTEGER,
     failureCount INTEGER NOT NULL DEFAULT 0
   ) STRICT`,

  // Whether the homeserver slowed down the latest long run of joins.
  `CREATE TABLE join_rate_limit (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     isLimited INTEGER NOT NULL
   ) STRICT`
];
