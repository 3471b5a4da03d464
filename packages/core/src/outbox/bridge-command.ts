import { getCommandPrefix, readBridgeRecord } from "../bridges";
import { selectValues, type Reader } from "../storage";

/** A bridge takes any text that starts with its prefix, such as "!wait" for "!wa", as a command. */
export function isBridgeCommand(
  text: string,
  commandPrefix: string | null | undefined
): boolean {
  return commandPrefix ? text.trim().startsWith(commandPrefix) : false;
}

/** Null for a room without a bridge, and while the bridge's prefix is unknown. */
export async function readCommandPrefix(
  reader: Reader,
  roomId: string
): Promise<string | null> {
  const [botUserId] = await selectValues<string | null>(
    reader,
    "SELECT botUserId FROM rooms WHERE roomId = ?",
    [roomId]
  );
  if (!botUserId) return null;
  const record = await readBridgeRecord(reader, botUserId);
  return getCommandPrefix(botUserId, record) ?? null;
}
