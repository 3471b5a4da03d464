import type { Clock } from "./clock";

export type LogLevel = "info" | "warn" | "error";

/** Strings are excluded, so that a token, key or message text cannot be logged as a field. */
export type LogFields = Record<string, number | boolean>;

export interface LogEntry {
  ts: number;
  level: LogLevel;
  /** A constant such as `sync.failed`. */
  event: string;
  /** The error's class, HTTP status and code. Never its message, which can quote user data. */
  error?: string;
  fields?: LogFields;
}

/** Receives log entries and keeps them on the device. */
export type LogSink = (entry: LogEntry) => void;

export interface Logger {
  info(event: string, fields?: LogFields): void;
  warn(event: string, error?: unknown, fields?: LogFields): void;
  error(event: string, error?: unknown, fields?: LogFields): void;
}

const ERROR_CODE_PATTERN = /^[A-Z][A-Z_]{1,40}$/;

function describeError(error: unknown): string | undefined {
  if (error === undefined) return undefined;
  if (!(error instanceof Error)) return typeof error;
  const parts = [error.name];
  if ("status" in error && typeof error.status === "number") {
    parts.push(String(error.status));
  }
  if ("code" in error && ERROR_CODE_PATTERN.test(String(error.code))) {
    parts.push(String(error.code));
  }
  return parts.join(" ");
}

export function createLogger(sink: LogSink, clock: Clock): Logger {
  function writeEntry(
    level: LogLevel,
    event: string,
    error: unknown,
    fields?: LogFields
  ) {
    sink({
      ts: clock.getTime(),
      level,
      event,
      error: describeError(error),
      fields
    });
  }

  return {
    info: (event, fields) => writeEntry("info", event, undefined, fields),
    warn: (event, error, fields) => writeEntry("warn", event, error, fields),
    error: (event, error, fields) => writeEntry("error", event, error, fields)
  };
}
