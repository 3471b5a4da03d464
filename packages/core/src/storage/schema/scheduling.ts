// Neither table references rooms or events: both outlive the cache when a session expires.
export const SCHEDULING_SCHEMA = [
  `CREATE TABLE scheduled_messages (
     id TEXT PRIMARY KEY,
     roomId TEXT NOT NULL,
     network TEXT NOT NULL,
     body TEXT NOT NULL,
     replyToEventId TEXT,
     sendAt INTEGER NOT NULL,
     -- 'pending', 'cancelled', 'failed', or 'sent' once the outbox has it.
     state TEXT NOT NULL DEFAULT 'pending',
     -- The SendRefusal of a failed message, as JSON.
     refusal TEXT,
     txnId TEXT,
     isOutcomeReported INTEGER NOT NULL DEFAULT 0
   ) STRICT`,

  `CREATE TABLE reminders (
     eventId TEXT PRIMARY KEY,
     roomId TEXT NOT NULL,
     network TEXT NOT NULL,
     remindAt INTEGER NOT NULL,
     done INTEGER NOT NULL DEFAULT 0
   ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER delete_reminder_of_redacted_event AFTER UPDATE OF redaction ON events
   BEGIN DELETE FROM reminders WHERE eventId = NEW.eventId; END`
];
