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
     roomId TEXT PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
     -- The RoomFacts from which the room's match keys and search tokens were derived.
     facts TEXT NOT NULL
   ) STRICT`,

  `CREATE TABLE match_keys (
     matchKey TEXT NOT NULL,
     roomId TEXT NOT NULL REFERENCES indexed_rooms ON DELETE CASCADE,
     keyKind TEXT NOT NULL,
     PRIMARY KEY (matchKey, roomId, keyKind)
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX match_keys_by_room ON match_keys (roomId)",

  `CREATE TABLE room_search_tokens (
     token TEXT NOT NULL,
     roomId TEXT NOT NULL REFERENCES indexed_rooms ON DELETE CASCADE,
     PRIMARY KEY (token, roomId)
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX room_search_tokens_by_room ON room_search_tokens (roomId)",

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
