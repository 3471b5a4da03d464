export const TRANSCRIPT_SCHEMA = [
  `CREATE TABLE transcripts (
     eventId TEXT PRIMARY KEY REFERENCES events (eventId) ON DELETE CASCADE,
     text TEXT NOT NULL DEFAULT '',
     status TEXT NOT NULL DEFAULT 'pending'
   ) STRICT`,

  // A redaction clears mediaUrl, and an edit can replace it.
  `CREATE TRIGGER delete_replaced_transcript AFTER UPDATE OF mediaUrl ON events
   WHEN OLD.mediaUrl IS NOT NULL AND OLD.mediaUrl IS NOT NEW.mediaUrl
   BEGIN DELETE FROM transcripts WHERE eventId = OLD.eventId; END`
];
