const INVALIDATE_UNREAD_COUNT_SQL =
  "BEGIN UPDATE rooms SET storedUnread = NULL WHERE roomId = NEW.roomId; END";

export const THREAD_SCHEMA = [
  `CREATE TABLE threads (
     id TEXT PRIMARY KEY,
     unread INTEGER NOT NULL,
     lastActivityTs INTEGER NOT NULL,
     pinned INTEGER NOT NULL,
     muted INTEGER NOT NULL,
     archived INTEGER NOT NULL,
     markedUnread INTEGER NOT NULL,
     isUnread INTEGER AS (unread > 0 OR markedUnread)
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX threads_by_activity ON threads (archived, pinned, lastActivityTs, id)",
  "CREATE INDEX unread_threads ON threads (archived, pinned, lastActivityTs, id) WHERE isUnread",

  // It does not reference rooms, because a push rule can arrive before its room.
  `CREATE TABLE room_flags (
     roomId TEXT NOT NULL,
     flag TEXT NOT NULL,
     syncedValue INTEGER NOT NULL DEFAULT 0,
     -- The user's change, until the homeserver has it.
     pendingValue INTEGER,
     isSet INTEGER AS (coalesce(pendingValue, syncedValue)),
     PRIMARY KEY (roomId, flag)
   ) STRICT, WITHOUT ROWID`,

  // The other person of a direct room.
  `CREATE TABLE identities (
     roomId TEXT PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
     peerUserId TEXT,
     -- Equal for the same remote contact on the same bridge.
     contactKey TEXT,
     -- The most trusted of the room's phone_numbers.
     normalizedPhone TEXT,
     -- From the address book entry of normalizedPhone.
     addressBookName TEXT,
     photoUri TEXT,
     profileFetchedTs INTEGER NOT NULL DEFAULT 0
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX identities_by_contact ON identities (contactKey)",
  "CREATE INDEX identities_by_phone ON identities (normalizedPhone)",
  "CREATE INDEX identities_by_profile_age ON identities (profileFetchedTs)",

  // Kept when the source stops reporting the number, as after a WhatsApp LID migration.
  `CREATE TABLE phone_numbers (
     roomId TEXT NOT NULL REFERENCES identities ON DELETE CASCADE,
     source TEXT NOT NULL,
     phone TEXT NOT NULL,
     PRIMARY KEY (roomId, source)
   ) STRICT, WITHOUT ROWID`,

  // Every number that an identity has had. A former one only leads to a suggestion.
  `CREATE TABLE phone_history (
     roomId TEXT NOT NULL REFERENCES identities ON DELETE CASCADE,
     phone TEXT NOT NULL,
     PRIMARY KEY (roomId, phone)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE read_markers (
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     -- A receipt type, or 'local' for reading on this device.
     source TEXT NOT NULL,
     eventId TEXT NOT NULL,
     isReceiptPending INTEGER NOT NULL DEFAULT 0,
     PRIMARY KEY (roomId, source)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TRIGGER recount_after_marker_change AFTER UPDATE OF readPosition ON rooms
   WHEN OLD.readPosition IS NOT NEW.readPosition AND NEW.storedUnread IS NOT NULL
   ${INVALIDATE_UNREAD_COUNT_SQL}`,
  // A redaction, a late decryption or a hidden delivery report.
  `CREATE TRIGGER recount_after_kind_change AFTER UPDATE OF kind ON events
   WHEN OLD.kind IS NOT NEW.kind
   ${INVALIDATE_UNREAD_COUNT_SQL}`
];
