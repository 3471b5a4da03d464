/** Bots write Markdown, of which only code spans are common. */
export function formatBotText(markdown: string): string {
  return markdown.replace(/`/g, "");
}
