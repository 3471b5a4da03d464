import { z } from "zod";
import { createTaskQueue } from "../runtime";
import { createTokenizer, type Tokenizer } from "./tokenizer";
import { EMBEDDING_LENGTH, type Embedder } from "./types";

const MODEL_ID = "use-lite-1";
const TOKEN_COUNT = 32;
/** More than `TOKEN_COUNT` tokens cover. */
const MAX_TEXT_LENGTH = 500;

// Seven pieces, such as ":)", have a null score, which the reference tokenizer treats as 0.
const vocabularySchema = z.array(z.tuple([z.string(), z.coerce.number()]));

/** Universal Sentence Encoder Lite on a TensorFlow Lite runtime. */
export interface SentenceModel {
  /** The parsed vocabulary.json. */
  vocabulary: unknown;
  /** Calls never overlap. The result may be a buffer that the next call reuses. */
  runModel(
    tokenIds: Int32Array<ArrayBuffer>,
    tokenMask: Float32Array<ArrayBuffer>
  ): Promise<ArrayLike<number>>;
}

/** The model was trained with case, and puts "Dinner" far from "dinner". */
function normalizeText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll("’", "'");
}

/** The model knows only English. All texts in another script, or of emoji, get nearly the same vector. */
function isMostlyLatin(text: string): boolean {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return countMatches(/[a-z]/g) > countMatches(/\p{L}/gu) / 2;
}

/** Calls `loadModel` on first use, and again after it has failed. */
export function createSentenceEmbedder(
  loadModel: () => Promise<SentenceModel>
): Embedder {
  const enqueueTask = createTaskQueue();
  let encoder: { model: SentenceModel; tokenizer: Tokenizer } | undefined;

  async function loadEncoder() {
    const model = await loadModel();
    const vocabulary = vocabularySchema.parse(model.vocabulary);
    return { model, tokenizer: createTokenizer(vocabulary) };
  }

  async function embedNormalizedText(text: string) {
    if (!isMostlyLatin(text)) return null;
    encoder ??= await loadEncoder();
    const { model, tokenizer } = encoder;

    const tokenIds = tokenizer.encodeText(text).slice(0, TOKEN_COUNT);
    const paddedIds = new Int32Array(TOKEN_COUNT);
    paddedIds.set(tokenIds);
    // The padding ID is also the unknown token's, so the mask comes from the length.
    const tokenMask = new Float32Array(TOKEN_COUNT).fill(1, 0, tokenIds.length);

    const vector = new Float32Array(await model.runModel(paddedIds, tokenMask));
    if (vector.length !== EMBEDDING_LENGTH || !vector.every(Number.isFinite)) {
      throw new Error(
        `runModel must return ${EMBEDDING_LENGTH} finite values; it returned ${vector.length} values`
      );
    }
    return vector;
  }

  return {
    modelId: MODEL_ID,
    embedText: text =>
      enqueueTask(() => embedNormalizedText(normalizeText(text)))
  };
}
