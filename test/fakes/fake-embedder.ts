import { EMBEDDING_LENGTH, type Embedder } from "@sheaf/core/search";

/** Each is one dimension. Words of the same pattern have the same meaning. */
const TOPIC_PATTERNS = [
  /\b(dinner|eat|pizza)\b/i,
  /\b(code|password)\b/i,
  /\b(dog|puppy)\b/i
];

/** Has no vector for a text without a topic word. */
export function createFakeEmbedder(): Embedder {
  return {
    modelId: "fake",
    async embedText(text) {
      const vector = new Float32Array(EMBEDDING_LENGTH);
      vector.set(TOPIC_PATTERNS.map(pattern => Number(pattern.test(text))));
      return vector.includes(1) ? vector : null;
    }
  };
}
