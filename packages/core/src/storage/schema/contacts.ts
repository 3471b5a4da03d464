export const CONTACT_SCHEMA = [
  // The user's decisions. It does not reference rooms, because it outlives the cache.
  `CREATE TABLE room_preferences (
     roomId TEXT PRIMARY KEY,
     -- A PreferenceRecord, as it is written to the room's account data.
     content TEXT NOT NULL,
     isUploadPending INTEGER NOT NULL,
     mergeGroupId TEXT AS (content ->> 'mergeGroupId'),
     separatedRoomIds TEXT AS (content ->> 'separatedRoomIds'),
     pinnedTs INTEGER AS (content ->> 'pinnedTs'),
     nickname TEXT AS (content ->> 'nickname')
   ) STRICT`,
  "CREATE INDEX preferences_by_merge_group ON room_preferences (mergeGroupId)",

  `CREATE TABLE indexed_rooms (
     indexId INTEGER PRIMARY KEY,
     roomId TEXT NOT NULL UNIQUE REFERENCES rooms ON DELETE CASCADE,
     -- The RoomFacts from which matchKeys and tokens were derived.
     facts TEXT NOT NULL,
     -- JSON arrays of [matchKey, keyKind] and of tokens. Triggers copy them to the next two tables.
     matchKeys TEXT NOT NULL,
     tokens TEXT NOT NULL
   ) STRICT`,

  `CREATE TABLE match_keys (
     matchKey TEXT NOT NULL,
     indexId INTEGER NOT NULL,
     keyKind TEXT NOT NULL,
     PRIMARY KEY (matchKey, indexId, keyKind)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE room_search_tokens (
     token TEXT NOT NULL,
     indexId INTEGER NOT NULL,
     PRIMARY KEY (token, indexId)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TRIGGER add_room_index_entries AFTER INSERT ON indexed_rooms BEGIN
     INSERT OR IGNORE INTO match_keys
     SELECT value ->> 0, NEW.indexId, value ->> 1 FROM json_each(NEW.matchKeys);
     INSERT OR IGNORE INTO room_search_tokens SELECT value, NEW.indexId FROM json_each(NEW.tokens);
   END`,
  `CREATE TRIGGER delete_room_index_entries AFTER DELETE ON indexed_rooms BEGIN
     DELETE FROM match_keys
     WHERE matchKey IN (SELECT value ->> 0 FROM json_each(OLD.matchKeys)) AND indexId = OLD.indexId;
     DELETE FROM room_search_tokens
     WHERE token IN (SELECT value FROM json_each(OLD.tokens)) AND indexId = OLD.indexId;
   END`,

  // A copy of the device's address book, with one row per number.
  `CREATE TABLE address_book (
     phone TEXT NOT NULL,
     contactId TEXT NOT NULL,
     name TEXT NOT NULL,
     searchText TEXT NOT NULL,
     photoUri TEXT,
     PRIMARY KEY (phone, contactId)
   ) STRICT`,

  // The entries of the bridges' contact lists that have, or once had, a number.
  `CREATE TABLE bridge_contacts (
     botUserId TEXT NOT NULL,
     peerUserId TEXT NOT NULL,
     phone TEXT NOT NULL,
     name TEXT NOT NULL,
     searchText TEXT NOT NULL,
     PRIMARY KEY (botUserId, peerUserId)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE contact_lists (
     botUserId TEXT PRIMARY KEY,
     -- Entered by the user. It overrides the URL from the well-known file.
     customUrl TEXT,
     fetchedTs INTEGER NOT NULL DEFAULT 0,
     hasFailed INTEGER NOT NULL DEFAULT 0
   ) STRICT, WITHOUT ROWID`
];
