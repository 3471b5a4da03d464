/** SQLite's JSON functions raise an error on very deep nesting, which must not stop sync. */
const OLD_CONTENT_SQL = `iif(json_valid(coalesce(OLD.editedContent, OLD.content)),
  coalesce(OLD.editedContent, OLD.content), '{}')`;

const RECORD_OLD_MEDIA_SQL = `
  INSERT INTO obsolete_media (mxcUrl)
  SELECT mxcUrl FROM (
    SELECT OLD.mediaUrl AS mxcUrl
    UNION SELECT json_extract(${OLD_CONTENT_SQL}, '$.info.thumbnail_url')
    UNION SELECT json_extract(${OLD_CONTENT_SQL}, '$.info.thumbnail_file.url'))
  WHERE typeof(mxcUrl) = 'text'`;

export const MEDIA_SCHEMA = [
  // Media whose cached files have yet to be deleted. A row survives a crash; a callback would not.
  `CREATE TABLE obsolete_media (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     mxcUrl TEXT NOT NULL
   ) STRICT`,
  `CREATE TRIGGER media_replaced AFTER UPDATE OF mediaUrl ON events
   WHEN OLD.mediaUrl IS NOT NULL AND OLD.mediaUrl IS NOT NEW.mediaUrl
   BEGIN ${RECORD_OLD_MEDIA_SQL}; END`,
  `CREATE TRIGGER media_deleted AFTER DELETE ON events
   WHEN OLD.mediaUrl IS NOT NULL
   BEGIN ${RECORD_OLD_MEDIA_SQL}; END`,

  "CREATE INDEX attachments_by_time ON events (roomId, ts) WHERE mediaUrl IS NOT NULL"
];
