import { selectValues, type Reader } from "../storage";
import { buildFilterCondition } from "./filter-condition";
import { quantizeToBytes, quantizeToSigns } from "./quantization";
import type { SearchFilter } from "./types";

/** How many passages the sign bits select for the exact comparison. */
const CANDIDATE_COUNT = 200;
const MAX_RESULT_COUNT = 20;
/** Removes only the plainly unrelated. No threshold separates good matches from poor ones. */
const MIN_COSINE_SIMILARITY = 0.3;

export interface QueryEmbedding {
  modelId: string;
  vector: Float32Array;
}

/**
 * The IDs of the messages whose best passage is nearest to `vector`, nearest first.
 * A passage that recurs in a room counts once, for the latest of its candidates.
 */
export function findSimilarMessages(
  reader: Reader,
  { modelId, vector }: QueryEmbedding,
  filter: SearchFilter
): Promise<number[]> {
  const condition = buildFilterCondition(filter);
  return selectValues<number>(
    reader,
    `WITH candidates AS MATERIALIZED (
       SELECT id FROM embedding_signs WHERE ${condition.sql}
       ORDER BY vec_distance_hamming(vec_bit(signs), vec_bit(?)) LIMIT ${CANDIDATE_COUNT}
     ), scores AS MATERIALIZED (
       SELECT messageId, max(search_documents.id),
         1 - vec_distance_cosine(vec_int8(vector), vec_int8(?)) AS similarity
       FROM candidates CROSS JOIN embeddings USING (id) CROSS JOIN search_documents USING (messageId)
       WHERE model = ? GROUP BY roomId, vector)
     SELECT messageId FROM scores WHERE similarity >= ${MIN_COSINE_SIMILARITY}
     GROUP BY messageId ORDER BY max(similarity) DESC LIMIT ${MAX_RESULT_COUNT}`,
    [
      ...condition.parameters,
      quantizeToSigns(vector),
      quantizeToBytes(vector),
      modelId
    ]
  );
}
