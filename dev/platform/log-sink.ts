import type { LogEntry } from "@sheaf/core/runtime";

const logLines: string[] = [];

/** The entries since the page was loaded. */
export const readLogLines = async (): Promise<string[]> => [...logLines];

/**
 * A `warn` entry records a handled condition such as a lost connection, so it
 * is printed as information. Console warnings and errors then indicate defects.
 */
export function writeLogEntry(entry: LogEntry): void {
  logLines.push(JSON.stringify(entry));
  const { level, event, error, fields } = entry;
  const method = level === "error" ? "error" : "info";
  console[method](`[${level}] ${event}`, error ?? "", fields ?? "");
}
