import { openSynchronousDatabase } from "../../../../../../test/fakes/node-databases";
import { CryptoStoreRollbackError } from "../../wasm";
import { KeyRange } from "../sqlite/key-range";
import type { SynchronousDatabase } from "../synchronous-database";
import type { Cursor } from "./cursor";
import type { Database } from "./database";
import { Factory } from "./factory";
import type { ObjectStore, RecordReader } from "./object-store";
import type { Request } from "./request";
import type { Transaction } from "./transaction";

let sqlite: SynchronousDatabase;
let factory: Factory;
let database: Database;

function waitForResult<Result>(request: Request<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const settlePromise = () =>
      request.error ? reject(request.error) : resolve(request.result as Result);
    if (request.readyState === "done") settlePromise();
    request.onsuccess = request.onerror = settlePromise;
  });
}

function openDatabase(
  version?: number,
  upgradeSchema?: (transaction: Transaction) => void
) {
  const request = factory.open("test", version);
  request.onupgradeneeded = () => upgradeSchema?.(request.transaction!);
  return waitForResult(request);
}

function beginWrite(): ObjectStore {
  return database.transaction("records", "readwrite").objectStore("records");
}

/** Runs `action` in its own transaction and returns the result of the request that it returns. */
async function runRequest<Result>(
  action: (store: ObjectStore) => Request<Result>
): Promise<Result> {
  const store = beginWrite();
  const result = await waitForResult(action(store));
  store.transaction.commit();
  return result;
}

function readKeys() {
  return runRequest(store => store.getAllKeys());
}

function visitRecords(
  source: RecordReader,
  visitRecord: (cursor: Cursor) => void
) {
  const request = source.openCursor();
  while (request.result) {
    visitRecord(request.result);
    request.result.continue();
  }
  return request;
}

beforeEach(async () => {
  sqlite = openSynchronousDatabase(":memory:");
  factory = new Factory(sqlite);
  factory.prepareFile();
  database = await openDatabase(2, ({ db }) => {
    const store = db.createObjectStore("records");
    store.createIndex("by_group", "group");
    store.createIndex("by_code", "code", { unique: true });
    store.put({ group: 2, code: "x" }, "a");
    store.put({ group: 1, code: "y" }, "b");
    store.put({ group: 1 }, "c");
  });
});

describe("reads", () => {
  test("a missing key gives undefined", async () => {
    expect(await runRequest(store => store.get("z"))).toBeUndefined();
  });

  test.each([
    [KeyRange.bound("a", "b"), ["a", "b"]],
    [KeyRange.bound("a", "c", true, true), ["b"]],
    [KeyRange.lowerBound("b"), ["b", "c"]],
    [KeyRange.upperBound("b", true), ["a"]]
  ])("%j selects %j", async (range, expectedKeys) => {
    expect(await runRequest(store => store.getAllKeys(range))).toEqual(
      expectedKeys
    );
  });

  test("getAll stops at its limit", async () => {
    expect(await runRequest(store => store.getAll(null, 1))).toEqual([
      { group: 2, code: "x" }
    ]);
  });

  test("an index sorts by its key, then by the primary key", async () => {
    expect(
      await runRequest(store => store.index("by_group").getAllKeys())
    ).toEqual(["b", "c", "a"]);
  });

  test("an index omits records that lack its property", async () => {
    expect(await runRequest(store => store.index("by_code").count())).toBe(2);
  });
});

describe("writes", () => {
  test("put replaces a record's index keys", async () => {
    await runRequest(store => store.put({ group: 2 }, "b"));

    expect(
      await runRequest(store => store.index("by_group").getAllKeys(2))
    ).toEqual(["a", "b"]);
  });

  test("add rejects an existing key", async () => {
    await expect(runRequest(store => store.add({}, "a"))).rejects.toMatchObject(
      { name: "ConstraintError" }
    );
  });

  test("put rejects another record's unique index key", async () => {
    await expect(
      runRequest(store => store.put({ code: "x" }, "d"))
    ).rejects.toMatchObject({ name: "ConstraintError" });
    expect(await readKeys()).toEqual(["a", "b", "c"]);
  });

  test("delete removes a key range", async () => {
    await runRequest(store => store.delete(KeyRange.lowerBound("b")));

    expect(await readKeys()).toEqual(["a"]);
  });

  test("delete requires a key", () => {
    expect(() => beginWrite().delete(undefined)).toThrow(
      "keys must be a key or a key range"
    );
  });

  test("a read-only transaction rejects a write", () => {
    const store = database.transaction("records").objectStore("records");

    expect(() => store.clear()).toThrow("transaction mode is readonly");
  });
});

describe("cursors", () => {
  test("an index cursor visits each of several records with equal keys", async () => {
    const keys: unknown[] = [];

    await runRequest(store =>
      visitRecords(store.index("by_group"), cursor => keys.push(cursor.key))
    );

    expect(keys).toEqual([1, 1, 2]);
  });

  test("a cursor continues after an update removes its record from the index", async () => {
    await runRequest(store =>
      visitRecords(store.index("by_group"), cursor => cursor.update({}))
    );

    expect(await runRequest(store => store.getAll())).toEqual([{}, {}, {}]);
  });

  test("a cursor continues after deleting its record", async () => {
    await runRequest(store => visitRecords(store, cursor => cursor.delete()));

    expect(await readKeys()).toEqual([]);
  });
});

describe("transactions", () => {
  test("a later transaction never sees aborted writes", async () => {
    const store = beginWrite();
    store.clear();
    const keys = readKeys();

    store.transaction.abort();

    expect(await keys).toEqual(["a", "b", "c"]);
  });

  test("a failed request rolls back the transaction's earlier writes", async () => {
    const store = beginWrite();
    store.put({}, "d");

    store.add({}, "a");

    expect(await readKeys()).toEqual(["a", "b", "c"]);
  });

  test("an idle transaction commits by itself", async () => {
    beginWrite().clear();

    expect(await readKeys()).toEqual([]);
  });

  test("aborting a waiting transaction fails its requests", async () => {
    beginWrite();
    const waitingStore = beginWrite();
    const result = waitForResult(waitingStore.clear());

    waitingStore.transaction.abort();

    await expect(result).rejects.toMatchObject({ name: "AbortError" });
  });

  test("thousands of waiting transactions all commit", async () => {
    const firstStore = beginWrite();
    for (let index = 0; index < 5000; index++)
      beginWrite().transaction.commit();

    firstStore.transaction.commit();

    expect(await readKeys()).toEqual(["a", "b", "c"]);
  });
});

describe("runInTransaction", () => {
  test("a rejection rolls back committed inner transactions and is reported as the cause", async () => {
    const cause = new Error("operation failed");

    const result = factory.runInTransaction(async () => {
      await runRequest(store => store.clear());
      throw cause;
    });

    await expect(result).rejects.toMatchObject({
      name: "CryptoStoreRollbackError",
      cause
    });
    expect(await readKeys()).toEqual(["a", "b", "c"]);
  });

  test("a constraint violation rolls back only its own inner transaction", async () => {
    await factory.runInTransaction(async () => {
      await runRequest(store => store.put({}, "d"));
      const store = beginWrite();
      store.put({}, "e");
      store.add({}, "a");
    });

    expect(await readKeys()).toEqual(["a", "b", "c", "d"]);
  });

  test("a full disk rolls everything back, even if the operation ignores the error", async () => {
    sqlite.execute("PRAGMA max_page_count = 20");

    const result = factory.runInTransaction(async () => {
      await runRequest(store => store.put({}, "d"));
      beginWrite().put("x".repeat(200_000), "e");
      beginWrite().put({}, "f");
    });

    await expect(result).rejects.toThrow(CryptoStoreRollbackError);
    expect(await readKeys()).toEqual(["a", "b", "c"]);
  });

  test("close waits for a running operation", async () => {
    const keys = factory.runInTransaction(readKeys);

    await factory.close();

    expect(await keys).toEqual(["a", "b", "c"]);
  });
});

describe("upgrades", () => {
  test("a new compound index covers existing records", async () => {
    database = await openDatabase(3, transaction =>
      transaction
        .objectStore("records")
        .createIndex("compound", ["group", "code"])
    );

    expect(
      await runRequest(store => store.index("compound").getAllKeys([1, "y"]))
    ).toEqual(["b"]);
  });

  test("a failed upgrade keeps the version and the records", async () => {
    const upgrade = openDatabase(3, ({ db }) => {
      db.deleteObjectStore("records");
      throw new Error("migration failed");
    });
    await expect(upgrade).rejects.toMatchObject({
      message: "Error: migration failed"
    });

    database = await openDatabase();

    expect(database.version).toBe(2);
    expect(await readKeys()).toEqual(["a", "b", "c"]);
  });

  test("an older version cannot be opened", async () => {
    await expect(openDatabase(1)).rejects.toMatchObject({
      name: "VersionError"
    });
  });
});
