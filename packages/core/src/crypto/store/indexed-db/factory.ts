import { createTaskQueue } from "../../../runtime";
import { CryptoStoreRollbackError } from "../../wasm";
import { Connection } from "../sqlite/connection";
import { createSchemaTable, loadSchema } from "../sqlite/schema";
import type { SynchronousDatabase } from "../synchronous-database";
import { Database } from "./database";
import { convertToDomException, Request, type EventHandler } from "./request";
import { TransactionScheduler } from "./scheduler";

/** `IDBOpenDBRequest`. */
export class OpenRequest extends Request<Database> {
  onupgradeneeded: EventHandler<{ oldVersion: number; newVersion: number }> =
    null;
}

async function upgradeDatabase(
  database: Database,
  newVersion: number,
  request: OpenRequest
): Promise<void> {
  const oldVersion = database.version;
  const transaction = database.beginUpgrade();
  await new Promise<void>(resolve => transaction.runWhenStarted(resolve));
  try {
    database.changeSchema(schema => {
      schema.version = newVersion;
    });
    request.result = database;
    request.transaction = transaction;
    request.onupgradeneeded?.({
      type: "upgradeneeded",
      target: request,
      oldVersion,
      newVersion
    });
    // The SDK's upgrade handlers are synchronous, so there is no need to wait for the auto-commit.
    if (!transaction.isFinished) transaction.commit();
    transaction.assertCommitted();
  } finally {
    request.transaction = null;
    if (!transaction.isFinished) transaction.abort();
  }
}

/**
 * `IDBFactory` for the databases in one SQLite file. It implements the subset of
 * IndexedDB that matrix-sdk-crypto calls, and adds an outer transaction.
 */
export class Factory {
  private readonly connection: Connection;
  private readonly scheduler = new TransactionScheduler();
  private readonly enqueueTask = createTaskQueue();

  constructor(database: SynchronousDatabase) {
    this.connection = new Connection(database);
  }

  prepareFile(): void {
    this.connection.execute("PRAGMA journal_mode = WAL");
    // A commit lost to a power failure would reuse a ratchet position or drop an acknowledged key.
    this.connection.execute("PRAGMA synchronous = FULL");
    createSchemaTable(this.connection);
  }

  open(name: string, version?: number): OpenRequest {
    const request = new OpenRequest(null);
    this.openDatabase(name, version, request).then(
      database => request.setResult(database),
      error => request.setError(convertToDomException(error))
    );
    return request;
  }

  /** See `CryptoStore.runInTransaction`. */
  runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    const { connection, scheduler } = this;
    return this.enqueueTask(async () => {
      try {
        await scheduler.runBetweenTransactions(() =>
          connection.beginTransaction()
        );
        const result = await operation();
        await scheduler.runBetweenTransactions(() =>
          connection.commitTransaction()
        );
        return result;
      } catch (error) {
        await scheduler.runBetweenTransactions(() =>
          connection.rollBackTransaction()
        );
        throw new CryptoStoreRollbackError(error);
      }
    });
  }

  close(): Promise<void> {
    return this.enqueueTask(() =>
      this.scheduler.runBetweenTransactions(() => this.connection.close())
    );
  }

  private async openDatabase(
    name: string,
    version: number | undefined,
    request: OpenRequest
  ): Promise<Database> {
    const database = new Database(
      this.connection,
      this.scheduler,
      loadSchema(this.connection, name)
    );
    const newVersion = version ?? Math.max(database.version, 1);
    if (newVersion < database.version) {
      throw new DOMException(
        `version ${newVersion} is below the stored version ${database.version}`,
        "VersionError"
      );
    }
    if (newVersion > database.version) {
      await upgradeDatabase(database, newVersion, request);
    }
    return database;
  }
}
