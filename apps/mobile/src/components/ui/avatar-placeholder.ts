import { avatarColors } from "../../theme/colors";

/** The first letter of `name`, or null if it has none, as with a phone number. */
export function getAvatarInitial(name: string): string | null {
  return /\p{L}\p{M}*/u.exec(name)?.[0].toUpperCase() ?? null;
}

export function selectAvatarColor(colorKey: string): string | undefined {
  let hash = 0;
  for (const character of colorKey)
    hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return avatarColors[hash % avatarColors.length];
}
