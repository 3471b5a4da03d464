import type { LogEntry } from "@sheaf/core/runtime";

/**
 * A `warn` entry records a handled condition such as a lost connection, so it
 * is printed as information. Console warnings and errors then indicate defects.
 */
export function writeLogEntry({ level, event, error, fields }: LogEntry): void {
  const method = level === "error" ? "error" : "info";
  console[method](`[${level}] ${event}`, error ?? "", fields ?? "");
}
