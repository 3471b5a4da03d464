import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Reader,
  type Store,
  type Transaction
} from "../storage";
import {
  getDocumentText,
  readDocuments,
  type SearchDocument
} from "./documents";
import { listPassages } from "./passages";
import { quantizeToBytes, quantizeToSigns } from "./quantization";
import type { Embedder } from "./types";

const BATCH_SIZE = 50;

interface EmbeddedDocument extends SearchDocument {
  vectors: Float32Array[];
}

async function readPendingDocuments(reader: Reader) {
  const messageIds = await selectValues<number>(
    reader,
    `SELECT messageId FROM search_documents WHERE NOT isEmbedded ORDER BY id DESC LIMIT ${BATCH_SIZE}`
  );
  return readDocuments(reader, messageIds);
}

async function embedDocument(
  embedder: Embedder,
  document: SearchDocument
): Promise<EmbeddedDocument> {
  const vectors: Float32Array[] = [];
  for (const passage of listPassages(document)) {
    const vector = await embedder.embedText(passage);
    if (vector) vectors.push(vector);
  }
  return { ...document, vectors };
}

/** Returns the marked documents, which exclude any that was edited or deleted while the model ran. */
async function markDocumentsEmbedded(
  transaction: Transaction,
  documents: readonly EmbeddedDocument[]
) {
  const embeddedTexts = new Map(
    documents.map(document => [document.messageId, getDocumentText(document)])
  );
  const storedDocuments = await readDocuments(transaction, [
    ...embeddedTexts.keys()
  ]);
  const unchangedIds = storedDocuments
    .filter(
      stored => getDocumentText(stored) === embeddedTexts.get(stored.messageId)
    )
    .map(stored => stored.messageId);
  const markedIds = await selectValues<number>(
    transaction,
    `UPDATE search_documents SET isEmbedded = 1
     WHERE messageId IN ${JSON_LIST} AND isEmbedded = 0 RETURNING messageId`,
    [JSON.stringify(unchangedIds)]
  );
  return documents.filter(document => markedIds.includes(document.messageId));
}

async function saveEmbeddings(
  transaction: Transaction,
  documents: readonly EmbeddedDocument[],
  model: string
) {
  const [lastId = 0] = await selectValues<number>(
    transaction,
    "SELECT coalesce(max(id), 0) FROM embeddings"
  );
  const passages = documents
    .flatMap(({ messageId, roomId, vectors }) =>
      vectors.map(vector => ({ messageId, roomId, vector }))
    )
    .map((passage, index) => ({ ...passage, id: lastId + 1 + index }));

  await insertRows(
    transaction,
    "embeddings",
    passages.map(({ id, messageId, vector }) => ({
      id,
      messageId,
      model,
      vector: quantizeToBytes(vector)
    }))
  );
  await insertRows(
    transaction,
    "embedding_signs",
    passages.map(({ id, roomId, vector }) => ({
      id,
      roomId,
      signs: quantizeToSigns(vector)
    }))
  );
}

/**
 * Embeds the newest messages that have no vectors, and resolves with false if there
 * are none. When `signal` aborts, the finished part of the batch is saved.
 */
export async function embedBatch(
  store: Store,
  embedder: Embedder,
  signal: AbortSignal
): Promise<boolean> {
  const pendingDocuments = await store.read(readPendingDocuments);
  if (pendingDocuments.length === 0) return false;

  const documents: EmbeddedDocument[] = [];
  for (const document of pendingDocuments) {
    if (signal.aborted) break;
    documents.push(await embedDocument(embedder, document));
  }
  await store.write(async transaction => {
    const markedDocuments = await markDocumentsEmbedded(transaction, documents);
    await saveEmbeddings(transaction, markedDocuments, embedder.modelId);
  });
  return true;
}
