const BRIDGE_SUFFIX_PATTERN =
  / \((WA|WhatsApp|Signal|Telegram|SMS|Mattermost)\)$/;

/** Removes the network suffix that bridges append to names, since badges show the network. */
export function removeBridgeSuffix(displayName: string): string {
  return displayName.replace(BRIDGE_SUFFIX_PATTERN, "");
}
