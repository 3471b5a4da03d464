/** SentencePiece's `[piece, score]` pairs. The index of a pair is its token ID. */
export type Vocabulary = readonly (readonly [string, number])[];

const UNKNOWN_TOKEN_ID = 0;
const CONTROL_TOKEN_COUNT = 6;
/** Below every score in the vocabulary. */
const UNKNOWN_SCORE = -100;
const WORD_PREFIX = "▁";

export interface Tokenizer {
  encodeText(text: string): number[];
}

interface Segmentation {
  tokenIds: number[];
  score: number;
}

/** A SentencePiece unigram tokenizer. */
export function createTokenizer(vocabulary: Vocabulary): Tokenizer {
  const pieces = new Map(
    vocabulary
      .map(([piece, score], id) => [piece, { id, score }] as const)
      .slice(CONTROL_TOKEN_COUNT)
  );
  const maxPieceLength = Math.max(...vocabulary.map(([piece]) => piece.length));
  const unknownPiece = { id: UNKNOWN_TOKEN_ID, score: UNKNOWN_SCORE };

  const findPiece = (text: string) =>
    pieces.get(text) ?? (text.length === 1 ? unknownPiece : undefined);

  /** The Viterbi algorithm: `best[end]` is the most probable segmentation of `word.slice(0, end)`. */
  function encodeWord(word: string): number[] {
    const best: Segmentation[] = [{ tokenIds: [], score: 0 }];
    for (let end = 1; end <= word.length; end++) {
      for (
        let start = Math.max(0, end - maxPieceLength);
        start < end;
        start++
      ) {
        const prefix = best[start];
        const piece = findPiece(word.slice(start, end));
        if (!prefix || !piece) continue;
        const score = prefix.score + piece.score;
        if (score > (best[end]?.score ?? -Infinity))
          best[end] = { tokenIds: [...prefix.tokenIds, piece.id], score };
      }
    }
    return best.at(-1)?.tokenIds ?? [];
  }

  return {
    encodeText: text =>
      (text.match(/\S+/g) ?? [])
        .flatMap(word => encodeWord(WORD_PREFIX + word))
        // Consecutive unknown characters are one token.
        .filter(
          (id, index, ids) => id !== UNKNOWN_TOKEN_ID || ids[index - 1] !== id
        )
  };
}
