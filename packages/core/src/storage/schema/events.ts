export const EVENT_SCHEMA = [
  // Every timeline event, since a receipt or relation can refer to any of them.
  `CREATE TABLE events (
     id INTEGER PRIMARY KEY,
     eventId TEXT NOT NULL UNIQUE,
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     -- The homeserver's order within the room. Not contiguous.
     position INTEGER NOT NULL,
     ts INTEGER NOT NULL,
     sender TEXT NOT NULL,
     type TEXT NOT NULL,
     content TEXT NOT NULL,
     txnId TEXT,
     relationType TEXT,
     -- The target of a relation or redaction.
     relatedEventId TEXT,
     replyToEventId TEXT,
     -- Whether the event arrived as ciphertext. type and content are the decrypted ones.
     isEncrypted INTEGER NOT NULL,
     senderKey TEXT,
     -- Set while the event waits for its room key. Only such a row can be overwritten.
     missingSessionId TEXT,
     isDecryptionDue INTEGER NOT NULL DEFAULT 1,
     -- The m.new_content of the latest valid edit, and the key that encrypted it.
     editedContent TEXT,
     editSenderKey TEXT,
     -- A RedactionCause once the content is erased.
     redaction TEXT,
     -- Null unless the event is shown as a message.
     kind TEXT,
     body TEXT NOT NULL,
     mediaUrl TEXT
   ) STRICT`,
  "CREATE INDEX events_by_position ON events (roomId, position)",
  "CREATE INDEX messages_by_time ON events (roomId, ts, position) WHERE kind IS NOT NULL",
  "CREATE INDEX events_by_relation ON events (relatedEventId) WHERE relatedEventId IS NOT NULL",
  "CREATE INDEX events_by_missing_session ON events (missingSessionId, ts) WHERE missingSessionId IS NOT NULL",
  "CREATE INDEX events_due_for_decryption ON events (ts) WHERE missingSessionId IS NOT NULL AND isDecryptionDue",

  `CREATE VIEW messages AS
   SELECT events.*, rooms.threadId, rooms.network,
     CASE
       WHEN sender = (SELECT userId FROM account) THEN 'outbound'
       WHEN sender = rooms.botUserId THEN 'system'
       WHEN EXISTS (SELECT 1 FROM own_ghosts WHERE userId = sender) THEN 'outbound'
       ELSE 'inbound'
     END AS direction
   FROM rooms JOIN events USING (roomId)
   WHERE events.kind IS NOT NULL`,

  `CREATE TABLE membership_changes (
     eventId TEXT PRIMARY KEY,
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     position INTEGER NOT NULL,
     ts INTEGER NOT NULL,
     action TEXT NOT NULL,
     userId TEXT NOT NULL,
     displayName TEXT
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX membership_changes_by_time ON membership_changes (roomId, ts)",

  // The latest event that each other member has read.
  `CREATE TABLE peer_receipts (
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     userId TEXT NOT NULL,
     eventId TEXT NOT NULL,
     PRIMARY KEY (roomId, userId)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE typing_states (
     roomId TEXT PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
     -- A JSON array.
     userIds TEXT NOT NULL,
     expiresTs INTEGER NOT NULL
   ) STRICT, WITHOUT ROWID`,

  // A range of events that is not stored, just before the event at (position, ts).
  `CREATE TABLE gaps (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     position INTEGER NOT NULL,
     ts INTEGER NOT NULL,
     token TEXT NOT NULL,
     -- 'history' reaches back to the room's creation; 'missed' ends at a stored event.
     kind TEXT NOT NULL,
     fetchedPageCount INTEGER NOT NULL DEFAULT 0
   ) STRICT`,
  "CREATE UNIQUE INDEX gaps_by_room ON gaps (roomId, token)"
];
