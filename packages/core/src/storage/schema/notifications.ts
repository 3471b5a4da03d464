export const NOTIFICATION_SCHEMA = [
  // Events from sync that await the notification policy, and unread ones that it has accepted.
  `CREATE TABLE notification_events (
     eventId TEXT PRIMARY KEY,
     isAccepted INTEGER NOT NULL DEFAULT 0
   ) STRICT, WITHOUT ROWID`,

  // The unresolved problems that must not notify again.
  "CREATE TABLE known_alerts (alertKey TEXT PRIMARY KEY) STRICT, WITHOUT ROWID"
];
