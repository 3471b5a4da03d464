export const ACCOUNT_SCHEMA = [
  `CREATE TABLE account (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     homeserverName TEXT NOT NULL,
     homeserverUrl TEXT NOT NULL,
     supportsPassword INTEGER NOT NULL,
     supportsSso INTEGER NOT NULL,
     userId TEXT NOT NULL,
     ownDisplayName TEXT,
     ownAvatarUrl TEXT,
     deviceId TEXT NOT NULL,
     -- The homeserver has destroyed deviceId, so it must not be used again.
     isDeviceRevoked INTEGER NOT NULL,
     syncToken TEXT
   ) STRICT`,

  `CREATE TABLE account_data (
     -- Empty for global account data.
     roomId TEXT NOT NULL,
     type TEXT NOT NULL,
     content TEXT NOT NULL,
     PRIMARY KEY (roomId, type)
   ) STRICT, WITHOUT ROWID`
];
