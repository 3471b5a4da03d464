import { createEmitter, createTaskQueue, type Subscribable } from "../runtime";
import type { ChangeSet, ChangeTopic } from "./changes";
import type { Database, SqlValue } from "./database";
import { applyMigrations, MIGRATIONS } from "./migrations";

export interface Reader {
  /** `Row` must describe the statement's result columns; nothing checks it at run time. */
  selectRows<Row>(
    sql: string,
    parameters?: readonly SqlValue[]
  ): Promise<Row[]>;
}

export interface Transaction extends Reader {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Announces a change to subscribers once the transaction has committed. */
  markChanged(topic: ChangeTopic, ids?: Iterable<string>): void;
}

/**
 * Serializes all access to the database, so that a read never sees half of a
 * write and two writes never share a transaction. A callback must not call the
 * store itself or wait for the network.
 */
export interface Store {
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    callback: (transaction: Transaction) => Promise<Result>
  ): Promise<Result>;
  changes: Subscribable<ChangeSet>;
  /** Waits for queued work. Later calls reject with `StoreClosedError`. */
  close(): Promise<void>;
}

export class StoreClosedError extends Error {
  override name = "StoreClosedError";
}

const CONNECTION_PRAGMAS = [
  "PRAGMA journal_mode = WAL",
  // A queued message must survive a power loss.
  "PRAGMA synchronous = FULL",
  "PRAGMA foreign_keys = ON"
];

export function createStore(database: Database): Store {
  const enqueueTask = createTaskQueue();
  const changes = createEmitter<ChangeSet>();
  let isClosed = false;

  const reader: Reader = {
    selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      database.execute(sql, parameters) as Promise<Row[]>
  };

  function enqueueIfOpen<Result>(task: () => Promise<Result>) {
    return isClosed
      ? Promise.reject(new StoreClosedError("The store is closed"))
      : enqueueTask(task);
  }

  async function runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>
  ) {
    const changeSet = new Map<ChangeTopic, Set<string>>();
    const transaction: Transaction = {
      ...reader,
      async execute(sql, parameters) {
        await database.execute(sql, parameters);
      },
      markChanged(topic, ids = []) {
        changeSet.set(
          topic,
          new Set([...(changeSet.get(topic) ?? []), ...ids])
        );
      }
    };

    let result: Result;
    await database.execute("BEGIN IMMEDIATE");
    try {
      result = await callback(transaction);
      await database.execute("COMMIT");
    } catch (error) {
      // On a full disk SQLite has already rolled back; that ROLLBACK error must not replace the cause.
      await Promise.allSettled([database.execute("ROLLBACK")]);
      throw error;
    }
    if (changeSet.size > 0) changes.emit(changeSet);
    return result;
  }

  return {
    read: callback => enqueueIfOpen(() => callback(reader)),
    write: callback => enqueueIfOpen(() => runTransaction(callback)),
    changes,
    async close() {
      if (isClosed) return;
      isClosed = true;
      await enqueueTask(() => database.close());
    }
  };
}

/** Takes ownership of `database` and migrates it. Closes it on failure. */
export async function openStore(database: Database): Promise<Store> {
  const store = createStore(database);
  try {
    for (const pragma of CONNECTION_PRAGMAS) await database.execute(pragma);
    await applyMigrations(store, MIGRATIONS);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
