import {
  JSON_LIST,
  selectValues,
  type Store,
  type Transaction
} from "../storage";
import { getDocumentText, readDocuments } from "./documents";
import { listTokens } from "./keywords";

const BATCH_SIZE = 250;

/**
 * The message's time in seconds, above its row ID. FTS5 reads its index in rowid
 * order, so it finds the newest matches without visiting the others. The value
 * exceeds JavaScript's safe integers and never leaves SQL.
 */
const DOCUMENT_ID_SQL = "((ts / 1000) << 31) | id";

async function indexMessages(
  transaction: Transaction,
  messageIds: readonly number[]
) {
  const documents = await readDocuments(transaction, messageIds);
  const tokensByMessageId = Object.fromEntries(
    documents.map(document => [
      document.messageId,
      listTokens(getDocumentText(document)).join(" ")
    ])
  );

  for (const table of ["search_queue", "search_documents"]) {
    await transaction.execute(
      `DELETE FROM ${table} WHERE messageId IN ${JSON_LIST}`,
      [JSON.stringify(messageIds)]
    );
  }
  await transaction.execute(
    `INSERT INTO search_documents (id, messageId, roomId)
     SELECT ${DOCUMENT_ID_SQL}, id, roomId FROM events WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(documents.map(document => document.messageId))]
  );
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  await transaction.execute(
    `INSERT INTO search_tokens (rowid, tokens)
     SELECT search_documents.id, value FROM json_each(?)
     CROSS JOIN search_documents ON messageId = CAST(key AS INTEGER)
     ORDER BY search_documents.id`,
    [JSON.stringify(tokensByMessageId)]
  );
}

/** Indexes the keywords of one batch of queued messages. Resolves with false if none was queued. */
export async function indexKeywordBatch(store: Store): Promise<boolean> {
  // One extra row shows whether this is the last batch.
  const messageIds = await store.read(reader =>
    selectValues<number>(
      reader,
      `SELECT messageId FROM search_queue ORDER BY messageId LIMIT ${BATCH_SIZE + 1}`
    )
  );
  if (messageIds.length === 0) return false;

  await store.write(async transaction => {
    await indexMessages(transaction, messageIds.slice(0, BATCH_SIZE));
    if (messageIds.length <= BATCH_SIZE) transaction.markChanged("search");
  });
  return true;
}
