import { readVocabulary } from "../../../../test/search/node-embedder";
import {
  createSentenceEmbedder,
  type SentenceModel
} from "./sentence-embedder";
import { EMBEDDING_LENGTH } from "./types";

const vocabulary = readVocabulary();

/** Returns the token IDs and then the mask, in a buffer that it reuses as the phone's runtime does. */
async function loadEchoModel(): Promise<SentenceModel> {
  const output = new Float32Array(EMBEDDING_LENGTH);
  return {
    vocabulary,
    async runModel(tokenIds, tokenMask) {
      output.set([...tokenIds, ...tokenMask]);
      return output;
    }
  };
}

const embedder = createSentenceEmbedder(loadEchoModel);

async function getTokenIds(text: string) {
  const vector = [...((await embedder.embedText(text)) ?? [])];
  return vector.slice(0, 32).filter((_, index) => vector[32 + index] === 1);
}

// The expected IDs are those of the model's reference tokenizer.
test.each([
  ["let's eat friday", [456, 13, 7, 841, 3959, 944]],
  [
    "unbelievable, it costs $12.50!",
    [228, 2681, 349, 278, 268, 8, 21, 2138, 872, 3148, 1019, 78]
  ],
  ["see you 明日 then", [158, 19, 30, 0, 126]]
])("%j is tokenized as %j", async (text, expectedIds) => {
  expect(await getTokenIds(text)).toEqual(expectedIds);
});

test("case, width, spacing and the kind of apostrophe do not change the input", async () => {
  expect(await getTokenIds(" LET’S  ｅａｔ\n")).toEqual(
    await getTokenIds("let's eat")
  );
});

test("a long text is cut to 32 tokens", async () => {
  expect(await getTokenIds("word ".repeat(100))).toHaveLength(32);
});

test.each(["明日の会議は三時です", "привет всем", "🎉🎉", " "])(
  "%j has no vector",
  async text => {
    expect(await embedder.embedText(text)).toBeNull();
  }
);

test("concurrent calls each get their own vector", async () => {
  const expectedIds = [await getTokenIds("one"), await getTokenIds("two")];

  expect(await Promise.all(["one", "two"].map(getTokenIds))).toEqual(
    expectedIds
  );
});

test("the model is loaded on first use, and again only after a failure", async () => {
  const loadModel = jest
    .fn(loadEchoModel)
    .mockRejectedValueOnce(new Error("disk full"));
  const lazyEmbedder = createSentenceEmbedder(loadModel);
  expect(loadModel).not.toHaveBeenCalled();

  await expect(lazyEmbedder.embedText("one")).rejects.toThrow("disk full");
  await lazyEmbedder.embedText("two");
  await lazyEmbedder.embedText("three");

  expect(loadModel).toHaveBeenCalledTimes(2);
});
