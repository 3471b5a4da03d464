import type { SqlRow, SqlValue } from "../../../storage";
import type { SynchronousDatabase } from "../synchronous-database";

export function isUniqueViolation(error: unknown): boolean {
  return String(error).includes("UNIQUE constraint failed");
}

/**
 * Two levels of SQLite transaction: a savepoint for each IndexedDB transaction,
 * and an optional outer transaction around several of them. Without an outer
 * transaction, releasing the savepoint commits.
 */
export class Connection {
  private outerTransaction: { failure?: unknown } | null = null;
  private isClosed = false;

  constructor(private readonly database: SynchronousDatabase) {}

  execute(sql: string, parameters?: SqlValue[]): SqlRow[] {
    if (this.isClosed) throw new Error("The crypto store is closed");
    // The SDK logs some storage errors and continues. Failing all later statements,
    // COMMIT included, keeps a partial result from being saved.
    if (this.outerTransaction?.failure) throw this.outerTransaction.failure;
    try {
      return this.database.execute(sql, parameters);
    } catch (error) {
      if (this.outerTransaction && !isUniqueViolation(error)) {
        this.outerTransaction.failure = error;
      }
      throw error;
    }
  }

  createSavepoint(): void {
    this.execute("SAVEPOINT indexed_db");
  }

  releaseSavepoint(): void {
    this.execute("RELEASE indexed_db");
  }

  rollBackSavepoint(): void {
    if (!this.outerTransaction) {
      this.rollBackTransaction();
    } else if (!this.outerTransaction.failure) {
      this.execute("ROLLBACK TO indexed_db");
      this.releaseSavepoint();
    }
  }

  beginTransaction(): void {
    this.execute("BEGIN");
    this.outerTransaction = {};
  }

  commitTransaction(): void {
    this.execute("COMMIT");
    this.outerTransaction = null;
  }

  rollBackTransaction(): void {
    this.outerTransaction = null;
    try {
      this.execute("ROLLBACK");
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (!String(error).includes("no transaction is active")) throw error;
    }
  }

  close(): void {
    this.isClosed = true;
    this.database.close();
  }
}
