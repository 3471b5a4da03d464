/** Older voice messages, which the history download stores by the thousand, start as `deferred`. */
const RECENT_MS = 7 * 24 * 60 * 60 * 1000;

const QUEUE_TRANSCRIPT_SQL = `
  INSERT INTO transcripts (eventId, priorityTs, status)
  SELECT NEW.eventId, NEW.ts, iif(NEW.ts > unixepoch() * 1000 - ${RECENT_MS}, 'downloading', 'deferred')
  WHERE NEW.kind = 'voice' AND NEW.mediaUrl IS NOT NULL`;

export const TRANSCRIPT_SCHEMA = [
  // One row for each voice message. The unfinished ones are the transcription queue.
  `CREATE TABLE transcripts (
     eventId TEXT PRIMARY KEY REFERENCES events (eventId) ON DELETE CASCADE,
     text TEXT NOT NULL DEFAULT '',
     -- The imported model that produced text. Null for the bundled one.
     modelId TEXT,
     -- A TranscriptStatus.
     status TEXT NOT NULL DEFAULT 'pending',
     -- The time of the message or of the user's request. The latest is processed first.
     priorityTs INTEGER NOT NULL DEFAULT 0,
     -- Of the step that status names.
     attemptCount INTEGER NOT NULL DEFAULT 0
   ) STRICT`,
  "CREATE INDEX transcripts_by_status ON transcripts (status, priorityTs)",

  `CREATE TRIGGER queue_transcript AFTER INSERT ON events WHEN NEW.kind = 'voice'
   BEGIN ${QUEUE_TRANSCRIPT_SQL}; END`,
  // A late decryption sets mediaUrl, an edit can replace it, and a redaction clears it.
  `CREATE TRIGGER replace_transcript AFTER UPDATE OF mediaUrl ON events
   WHEN OLD.mediaUrl IS NOT NEW.mediaUrl
   BEGIN DELETE FROM transcripts WHERE eventId = OLD.eventId; ${QUEUE_TRANSCRIPT_SQL}; END`
];
