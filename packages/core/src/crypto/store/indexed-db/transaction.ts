import type { Database } from "./database";
import { ObjectStore } from "./object-store";
import { convertToDomException, Request, type EventHandler } from "./request";
import type { ScheduledTransaction } from "./scheduler";

export type TransactionMode = "readonly" | "readwrite" | "versionchange";

/** `IDBTransaction`. Its writes share one SQLite savepoint; reads alone need none. */
export class Transaction implements ScheduledTransaction {
  error: DOMException | null = null;
  oncomplete: EventHandler = null;
  onabort: EventHandler = null;
  onerror: EventHandler = null;

  private state: "waiting" | "running" | "committed" | "aborted" = "waiting";
  private readonly waitingTasks: (() => void)[] = [];
  private hasSavepoint = false;

  constructor(
    readonly db: Database,
    readonly mode: TransactionMode
  ) {
    db.scheduler.addTransaction(this);
  }

  get isFinished(): boolean {
    return this.state === "committed" || this.state === "aborted";
  }

  objectStore(name: string): ObjectStore {
    return new ObjectStore(this, this.db.getTable(name));
  }

  start(): void {
    this.state = "running";
    this.runWaitingTasks();
  }

  commit(): void {
    this.assertUnfinished("InvalidStateError");
    this.runWhenStarted(() => {
      if (this.isFinished) return;
      try {
        if (this.hasSavepoint) this.db.connection.releaseSavepoint();
      } catch (error) {
        this.rollBack(convertToDomException(error));
        return;
      }
      queueMicrotask(() =>
        this.oncomplete?.({ type: "complete", target: this })
      );
      this.finishAs("committed");
    });
  }

  abort(): void {
    this.assertUnfinished("InvalidStateError");
    this.rollBack(null);
  }

  /** Runs `operation` and reports its outcome on `request`. An error aborts the transaction. */
  submitRead<Result>(
    operation: () => Result,
    request = new Request<Result>(this)
  ): Request<Result> {
    this.assertUnfinished("TransactionInactiveError");
    request.readyState = "pending";
    this.runWhenStarted(() => {
      try {
        this.assertUnfinished("AbortError");
        request.setResult(operation());
      } catch (error) {
        const exception = convertToDomException(error);
        request.setError(exception);
        if (!this.isFinished) this.rollBack(exception);
      }
    });
    return request;
  }

  submitWrite<Result>(operation: () => Result): Request<Result> {
    if (this.mode === "readonly") {
      throw new DOMException("transaction mode is readonly", "ReadOnlyError");
    }
    return this.submitRead(() => {
      this.ensureSavepoint();
      return operation();
    });
  }

  ensureSavepoint(): void {
    if (this.hasSavepoint) return;
    this.db.connection.createSavepoint();
    this.hasSavepoint = true;
  }

  /** Runs `task` now, or as soon as the transaction starts or is aborted. */
  runWhenStarted(task: () => void): void {
    if (this.state === "waiting") this.waitingTasks.push(task);
    else task();
  }

  assertCommitted(): void {
    if (this.state === "committed") return;
    throw (
      this.error ??
      new DOMException(`transaction state is ${this.state}`, "AbortError")
    );
  }

  private assertUnfinished(errorName: string): void {
    if (this.isFinished) {
      throw new DOMException(`transaction state is ${this.state}`, errorName);
    }
  }

  private runWaitingTasks(): void {
    for (const task of this.waitingTasks.splice(0)) task();
  }

  private rollBack(error: DOMException | null): void {
    this.error = error;
    try {
      if (this.hasSavepoint) this.db.connection.rollBackSavepoint();
    } catch (rollbackError) {
      this.error ??= convertToDomException(rollbackError);
    }
    queueMicrotask(() => {
      if (this.error) this.onerror?.({ type: "error", target: this });
      this.onabort?.({ type: "abort", target: this });
    });
    this.finishAs("aborted");
    this.runWaitingTasks();
  }

  private finishAs(state: "committed" | "aborted"): void {
    this.state = state;
    this.db.scheduler.removeTransaction(this);
  }
}
