import type { LogEntry, LogLevel } from "@sheaf/core/runtime";

export interface ReportEntry {
  /** ISO 8601 in UTC, so that the report does not reveal the time zone. */
  time: string;
  level: LogLevel;
  event: string;
  /** The error and the fields. Can be empty. */
  details: string;
}

/** Null for a line that a killed process left incomplete. */
export function parseLogLine(line: string): ReportEntry | null {
  let entry: LogEntry;
  try {
    entry = JSON.parse(line);
  } catch {
    return null;
  }
  const { ts, level, event, error, fields, ...sinkFields } = entry;
  const fieldTexts = Object.entries({ ...fields, ...sinkFields }).map(
    ([name, value]) => `${name}=${value}`
  );
  return {
    time: new Date(ts).toISOString(),
    level,
    event,
    details: [error, ...fieldTexts].join(" ").trim()
  };
}

export function formatEntry({ time, level, event, details }: ReportEntry) {
  return `${time} ${level} ${event} ${details}`.trimEnd();
}
