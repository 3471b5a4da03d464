// Private keys are not here: the SDK keeps them in a database of its own.
export const CRYPTO_SCHEMA = [
  `CREATE TABLE own_device (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     -- The public Ed25519 key, which reveals a lost or replaced crypto store.
     signingKey TEXT NOT NULL,
     -- A copy of the SDK's value, so that screens need not load the SDK.
     isVerified INTEGER NOT NULL DEFAULT 0,
     -- The backup that the SDK's "backed up" flags refer to.
     backupVersion TEXT,
     -- The backup that has been imported completely.
     restoredBackupVersion TEXT
   ) STRICT`,

  // The owner of each Curve25519 key that has sent this device an Olm message.
  `CREATE TABLE sender_keys (
     senderKey TEXT PRIMARY KEY,
     userId TEXT NOT NULL
   ) STRICT, WITHOUT ROWID`
];
