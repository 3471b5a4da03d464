import { createEmitter, type Subscribable } from "../runtime";
import { createAccessQueue } from "./access-queue";
import type { ChangeSet, ChangeTopic } from "./changes";
import type { Database, SqlRow, SqlValue } from "./database";
import { applyMigrations, MIGRATIONS } from "./migrations";

export interface Reader {
  /**
   * `Row` must describe the statement's result columns; nothing checks it at run time.
   * Start independent queries together, so that SQLite does not wait for JavaScript between them.
   * After one has failed, the others can outlast their read, so they must change nothing.
   */
  selectRows<Row>(
    sql: string,
    parameters?: readonly SqlValue[]
  ): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /**
   * Resolves once the statement has started, so that the caller builds the next one
   * while SQLite works. A failure rejects the transaction's next call, or its commit.
   */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Announces a change to subscribers once the transaction has committed. */
  markChanged(topic: ChangeTopic, ids?: Iterable<string>): void;
}

interface WriteOptions {
  /**
   * False for data that the homeserver can send again. The commit then does not wait for
   * the disk, and a power loss before the next durable commit can undo it as a whole.
   */
  isDurable?: boolean;
}

/**
 * Runs each write alone, so that a read never sees half of a write and two writes
 * never share a transaction. Reads run concurrently. A callback must not call the
 * store itself or wait for the network.
 */
export interface Store {
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions
  ): Promise<Result>;
  /** Resolves once the reads and writes that are queued now have ended. */
  waitUntilIdle(): Promise<void>;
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
  "PRAGMA foreign_keys = ON",
  // 16 MB, which holds the pages that one batch of a large sync changes.
  "PRAGMA cache_size = -16000",
  // With the default of 1,000 pages, every such batch would be written twice at once.
  "PRAGMA wal_autocheckpoint = 8000",
  "PRAGMA journal_size_limit = 4000000"
];

/** Runs the statements of one transaction in order, and none after a failed one. */
function createStatementChain(database: Database) {
  let lastResult = Promise.resolve<SqlRow[]>([]);
  let lastSettlement: Promise<unknown> = lastResult;

  function runStatement(sql: string, parameters?: readonly SqlValue[]) {
    lastResult = lastResult.then(() => database.execute(sql, parameters));
    lastSettlement = Promise.allSettled([lastResult]);
    return lastResult;
  }

  async function startStatement(sql: string, parameters?: readonly SqlValue[]) {
    const previousResult = lastResult;
    void runStatement(sql, parameters);
    await previousResult;
  }

  return { runStatement, startStatement, waitUntilIdle: () => lastSettlement };
}

function createReader(runStatement: Database["execute"]): Reader {
  return {
    selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      runStatement(sql, parameters) as Promise<Row[]>
  };
}

export function createStore(database: Database): Store {
  const { enqueueShared, enqueueExclusive } = createAccessQueue();
  const changes = createEmitter<ChangeSet>();
  let isClosed = false;
  let areCommitsDurable = true;

  const reader = createReader((sql, parameters) =>
    database.execute(sql, parameters)
  );

  function assertOpen() {
    if (isClosed) throw new StoreClosedError("The store is closed");
  }

  async function setDurability(isDurable: boolean) {
    if (isDurable === areCommitsDurable) return;
    await database.execute(
      `PRAGMA synchronous = ${isDurable ? "FULL" : "NORMAL"}`
    );
    areCommitsDurable = isDurable;
  }

  async function runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>
  ) {
    const changeSet = new Map<ChangeTopic, Set<string>>();
    const { runStatement, startStatement, waitUntilIdle } =
      createStatementChain(database);
    const transaction: Transaction = {
      ...createReader(runStatement),
      execute: startStatement,
      markChanged(topic, ids = []) {
        const changedIds = changeSet.get(topic) ?? new Set();
        for (const id of ids) changedIds.add(id);
        changeSet.set(topic, changedIds);
      }
    };

    let result: Result;
    await runStatement("BEGIN IMMEDIATE");
    try {
      result = await callback(transaction);
      await runStatement("COMMIT");
    } catch (error) {
      await waitUntilIdle();
      // On a full disk SQLite has already rolled back; that ROLLBACK error must not replace the cause.
      await Promise.allSettled([database.execute("ROLLBACK")]);
      throw error;
    }
    if (changeSet.size > 0) changes.emit(changeSet);
    return result;
  }

  return {
    async read(callback) {
      assertOpen();
      return enqueueShared(() => callback(reader));
    },
    async write(callback, { isDurable = true } = {}) {
      assertOpen();
      return enqueueExclusive(async () => {
        await setDurability(isDurable);
        return runTransaction(callback);
      });
    },
    waitUntilIdle: () => enqueueExclusive(async () => {}),
    changes,
    async close() {
      if (isClosed) return;
      isClosed = true;
      await enqueueExclusive(() => database.close());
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
