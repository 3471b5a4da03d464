export const CALENDAR_SCHEMA = [
  // The .ics attachments that have been read. Unlike the media cache, this is never evicted.
  `CREATE TABLE calendar_files (
     eventId TEXT PRIMARY KEY REFERENCES events (eventId) ON DELETE CASCADE,
     -- A FileProblem. If it is set, the columns below are null.
     problem TEXT,
     uid TEXT,
     text TEXT,
     -- A CalendarFile as JSON.
     parsedFile TEXT
   ) STRICT`,
  "CREATE INDEX calendar_files_by_uid ON calendar_files (uid)",
  `CREATE TRIGGER delete_replaced_calendar_file AFTER UPDATE OF mediaUrl ON events
   WHEN OLD.mediaUrl IS NOT NEW.mediaUrl
   BEGIN DELETE FROM calendar_files WHERE eventId = OLD.eventId; END`,

  "CREATE INDEX invite_responses ON events (roomId) WHERE instr(content, 'app.sheaf.invite_response')"
];
