import emojiGroups from "unicode-emoji-json/data-by-group.json";

/** The newest emoji that the oldest supported iOS version can draw. */
const MAX_EMOJI_VERSION = 15;

/** Unicode's groups in their order, each with the icon of its tab. */
export const EMOJI_CATEGORIES = [
  { id: "smileys_emotion", icon: "happy-outline" },
  { id: "people_body", icon: "hand-left-outline" },
  { id: "animals_nature", icon: "paw-outline" },
  { id: "food_drink", icon: "cafe-outline" },
  { id: "travel_places", icon: "airplane-outline" },
  { id: "activities", icon: "football-outline" },
  { id: "objects", icon: "bulb-outline" },
  { id: "symbols", icon: "shapes-outline" },
  { id: "flags", icon: "flag-outline" }
] as const;

export type EmojiCategoryId = (typeof EMOJI_CATEGORIES)[number]["id"];

export interface CatalogEmoji {
  emoji: string;
  name: string;
  categoryId: string;
}

/** The emoji whose name contains every word of `query`. A blank query matches all. */
export function searchEmoji(query: string): CatalogEmoji[] {
  const words = query.toLowerCase().trim().split(/\s+/);
  return emojiGroups.flatMap(group =>
    group.emojis
      .filter(entry => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
      .filter(({ emoji, name }) =>
        words.every(word => `${emoji} ${name.toLowerCase()}`.includes(word))
      )
      .map(({ emoji, name }) => ({ emoji, name, categoryId: group.slug }))
  );
}
