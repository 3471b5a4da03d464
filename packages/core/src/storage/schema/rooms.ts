export const ROOM_SCHEMA = [
  `CREATE TABLE rooms (
     roomId TEXT PRIMARY KEY,

     -- Reported by the homeserver.
     membership TEXT NOT NULL DEFAULT 'join',
     joinedMemberCount INTEGER,
     invitedMemberCount INTEGER,
     serverUnread INTEGER,
     -- Never reset, whatever later state says.
     encrypted INTEGER NOT NULL DEFAULT 0,

     -- Derived from room state.
     kind TEXT NOT NULL DEFAULT 'hidden',
     network TEXT NOT NULL DEFAULT 'matrix',
     botUserId TEXT,
     loginId TEXT,
     remoteId TEXT,
     displayName TEXT NOT NULL DEFAULT '',
     avatarUrl TEXT,
     createdTs INTEGER NOT NULL DEFAULT 0,

     -- Derived from events and read markers.
     lastEventTs INTEGER NOT NULL DEFAULT 0,
     lastInboundTs INTEGER,
     readPosition INTEGER,
     -- The user's latest message after readPosition.
     answeredPosition INTEGER,
     answeredTs INTEGER,
     -- The unread messages among the stored ones. Null if they must be counted again.
     storedUnread INTEGER,
     unread INTEGER NOT NULL DEFAULT 0,

     -- Null unless the room is a conversation.
     threadId TEXT
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX rooms_by_thread ON rooms (threadId)",
  "CREATE INDEX left_rooms ON rooms (roomId) WHERE membership = 'leave'",

  `CREATE TABLE room_state (
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     type TEXT NOT NULL,
     stateKey TEXT NOT NULL,
     sender TEXT NOT NULL,
     ts INTEGER NOT NULL,
     content TEXT NOT NULL,
     PRIMARY KEY (roomId, type, stateKey)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE members (
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     userId TEXT NOT NULL,
     -- 'unknown' for a member seen only in history.
     membership TEXT NOT NULL,
     sender TEXT NOT NULL,
     displayName TEXT,
     avatarUrl TEXT,
     -- The time of the member event that sync reported last, if any.
     syncedTs INTEGER,
     PRIMARY KEY (roomId, userId)
   ) STRICT, WITHOUT ROWID`,

  // The ghosts that represent the user, each with a room that proves it.
  `CREATE TABLE own_ghosts (
     roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
     userId TEXT NOT NULL,
     PRIMARY KEY (roomId, userId)
   ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX own_ghosts_by_user ON own_ghosts (userId)"
];
