import createEmojiPattern from "emoji-regex";

const EMOJI_PATTERN = createEmojiPattern();
const MAX_LARGE_EMOJI_COUNT = 3;

/** Whether `text` is one to three emoji and nothing else. */
export function isLargeEmojiText(text: string): boolean {
  const emojiCount = text.match(EMOJI_PATTERN)?.length ?? 0;
  return (
    emojiCount > 0 &&
    emojiCount <= MAX_LARGE_EMOJI_COUNT &&
    text.replace(EMOJI_PATTERN, "").trim() === ""
  );
}

/** `emoji` with the skin tone `modifier`, or unchanged if Unicode has no such sequence. */
export function applySkinTone(emoji: string, modifier: string): string {
  if (modifier === "") return emoji;
  const tonedEmoji = emoji.replace(/^(.)\ufe0f?/u, `$1${modifier}`);
  return tonedEmoji.match(EMOJI_PATTERN)?.[0] === tonedEmoji
    ? tonedEmoji
    : emoji;
}
