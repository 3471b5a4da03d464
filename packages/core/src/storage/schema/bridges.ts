export const BRIDGE_SCHEMA = [
  `CREATE TABLE bridge_logins (
     botUserId TEXT NOT NULL,
     loginId TEXT NOT NULL,
     state TEXT NOT NULL,
     lastError TEXT,
     updatedTs INTEGER NOT NULL,
     PRIMARY KEY (botUserId, loginId)
   ) STRICT, WITHOUT ROWID`
];
