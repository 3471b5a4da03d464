/**
 * A trigger body that removes the events matching `condition` from both indexes
 * at once, and queues them for indexing.
 */
function buildReindexSql(condition: string): string {
  const idQuery = `SELECT id FROM events WHERE ${condition}`;
  return `BEGIN
    DELETE FROM search_documents WHERE messageId IN (${idQuery});
    INSERT INTO search_queue ${idQuery} ON CONFLICT DO NOTHING;
  END`;
}

export const SEARCH_SCHEMA = [
  // Values of events.id. Sync only appends here; tokenizing happens after it.
  "CREATE TABLE search_queue (messageId INTEGER PRIMARY KEY) STRICT",

  `CREATE TABLE search_documents (
     -- Also the rowid in search_tokens. Ascends with the message's time.
     id INTEGER PRIMARY KEY,
     messageId INTEGER NOT NULL UNIQUE REFERENCES events ON DELETE CASCADE,
     roomId TEXT NOT NULL,
     isEmbedded INTEGER NOT NULL DEFAULT 0
   ) STRICT`,
  "CREATE INDEX documents_to_embed ON search_documents (id) WHERE NOT isEmbedded",

  // The tokens are already normalized and separated by spaces. Without its own index,
  // a prefix of one or two letters would merge the entries of thousands of words.
  "CREATE VIRTUAL TABLE search_tokens USING fts5 (tokens, tokenize = ascii, prefix = '1 2')",
  // By default the words of a deleted row stay in the index until a merge.
  "INSERT INTO search_tokens (search_tokens, rank) VALUES ('secure-delete', 1)",
  `CREATE TRIGGER delete_document_tokens AFTER DELETE ON search_documents
   BEGIN DELETE FROM search_tokens WHERE rowid = OLD.id; END`,

  // One row per passage, with one signed byte per dimension.
  `CREATE TABLE embeddings (
     id INTEGER PRIMARY KEY,
     messageId INTEGER NOT NULL REFERENCES search_documents (messageId) ON DELETE CASCADE,
     model TEXT NOT NULL,
     vector BLOB NOT NULL
   ) STRICT`,
  "CREATE INDEX embeddings_by_message ON embeddings (messageId)",

  // One bit per dimension. A table of its own, because every search scans all of it.
  `CREATE TABLE embedding_signs (
     id INTEGER PRIMARY KEY REFERENCES embeddings ON DELETE CASCADE,
     roomId TEXT NOT NULL,
     signs BLOB NOT NULL
   ) STRICT`,

  `CREATE TRIGGER queue_new_message AFTER INSERT ON events WHEN NEW.kind IS NOT NULL
   BEGIN INSERT INTO search_queue VALUES (NEW.id) ON CONFLICT DO NOTHING; END`,

  // An edit, a redaction or a late decryption.
  `CREATE TRIGGER reindex_changed_message AFTER UPDATE OF kind, body ON events
   ${buildReindexSql("id = NEW.id")}`,

  // Only a room with a threadId is a conversation.
  `CREATE TRIGGER reindex_reclassified_room AFTER UPDATE OF threadId ON rooms
   WHEN (OLD.threadId IS NULL) != (NEW.threadId IS NULL)
   ${buildReindexSql("roomId = NEW.roomId AND kind IS NOT NULL")}`,

  `CREATE TRIGGER index_new_transcript AFTER INSERT ON transcripts WHEN NEW.text != ''
   ${buildReindexSql("eventId = NEW.eventId")}`,
  `CREATE TRIGGER reindex_changed_transcript AFTER UPDATE OF text ON transcripts
   ${buildReindexSql("eventId = NEW.eventId")}`,
  `CREATE TRIGGER reindex_deleted_transcript AFTER DELETE ON transcripts
   ${buildReindexSql("eventId = OLD.eventId")}`
];
