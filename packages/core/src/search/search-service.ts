import { readMessagesById } from "../messages";
import type { Logger } from "../runtime";
import type { Reader, Store } from "../storage";
import { readThreadSummaries } from "../threads";
import { getDocumentText, readDocuments } from "./documents";
import { indexKeywordBatch } from "./keyword-index";
import { listTerms, type Term } from "./keywords";
import { rankMessages } from "./ranking";
import { buildSnippet } from "./snippet";
import type { Embedder, SearchResult, SearchService } from "./types";

const PAGE_SIZE = 30;
const MAX_QUERY_LENGTH = 500;

interface SearchDependencies {
  store: Store;
  embedder: Embedder;
  logger: Logger;
}

/** In the order of `messageIds`. */
async function readResults(
  reader: Reader,
  messageIds: readonly number[],
  terms: readonly Term[]
): Promise<SearchResult[]> {
  const documents = await readDocuments(reader, messageIds);
  const messages = await readMessagesById(
    reader,
    "SELECT value FROM json_each(?)",
    [JSON.stringify(messageIds)]
  );
  const threads = await readThreadSummaries(
    reader,
    documents.map(document => document.roomId)
  );

  return messageIds.flatMap(id => {
    const document = documents.find(({ messageId }) => messageId === id);
    if (!document) return [];
    const message = messages.find(
      ({ eventId }) => eventId === document.eventId
    );
    const thread = threads.find(({ rooms }) =>
      rooms.some(({ roomId }) => roomId === document.roomId)
    );
    const snippet = buildSnippet(getDocumentText(document), terms);
    return message && thread ? { message, thread, snippet } : [];
  });
}

export function createSearchService({
  store,
  embedder,
  logger
}: SearchDependencies): SearchService {
  async function embedQuery(text: string) {
    try {
      const vector = await embedder.embedText(text);
      const embedding = vector && { modelId: embedder.modelId, vector };
      return { embedding, hasEmbedderFailed: false };
    } catch (error) {
      logger.warn("search.embedderFailed", error);
      return { embedding: null, hasEmbedderFailed: true };
    }
  }

  return {
    async searchMessages({ text: typedText, ...filter }, offset = 0) {
      const text = typedText.trim().slice(0, MAX_QUERY_LENGTH);
      const terms = listTerms(text);
      if (terms.length === 0)
        return { results: [], nextOffset: null, hasEmbedderFailed: false };

      // Includes a message that has only just arrived. On a full disk, search still works.
      await indexKeywordBatch(store).catch((error: unknown) =>
        logger.warn("keywordIndex.failed", error)
      );
      const { embedding, hasEmbedderFailed } = await embedQuery(text);

      const endOffset = offset + PAGE_SIZE;
      return store.read(async reader => {
        // One extra result shows whether another page exists.
        const messageIds = await rankMessages(
          reader,
          { ...filter, terms, embedding },
          endOffset + 1
        );
        const pageIds = messageIds.slice(offset, endOffset);
        return {
          results: await readResults(reader, pageIds, terms),
          nextOffset: messageIds.length > endOffset ? endOffset : null,
          hasEmbedderFailed
        };
      });
    }
  };
}
