import { isUniqueViolation } from "../sqlite/connection";
import type { Transaction } from "./transaction";

export type EventHandler<Fields = unknown> =
  ((event: { type: string; target: unknown } & Fields) => void) | null;

export function convertToDomException(error: unknown): DOMException {
  if (error instanceof DOMException) return error;
  return new DOMException(
    String(error),
    isUniqueViolation(error) ? "ConstraintError" : "UnknownError"
  );
}

/**
 * `IDBRequest`. Unlike in a browser, a request is usually done by the time it is
 * returned. The SDK reads `readyState` before it attaches handlers, so it takes
 * the result without creating closures or waiting for an event.
 */
export class Request<Result = unknown> {
  readyState: "pending" | "done" = "pending";
  result: Result | undefined = undefined;
  error: DOMException | null = null;
  onsuccess: EventHandler = null;
  onerror: EventHandler = null;

  constructor(public transaction: Transaction | null) {}

  setResult(result: Result): void {
    this.readyState = "done";
    this.result = result;
    if (this.onsuccess) {
      queueMicrotask(() => this.onsuccess?.({ type: "success", target: this }));
    }
  }

  setError(error: DOMException): void {
    this.readyState = "done";
    this.result = undefined;
    this.error = error;
    if (this.onerror) {
      queueMicrotask(() => this.onerror?.({ type: "error", target: this }));
    }
  }
}
