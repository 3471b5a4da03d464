/** A bridge takes any text that starts with its prefix, such as "!wait" for "!wa", as a command. */
export function isBridgeCommand(
  text: string,
  commandPrefix: string | null | undefined
): boolean {
  return commandPrefix ? text.trim().startsWith(commandPrefix) : false;
}
