import { setImmediate } from "node:timers/promises";
import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import { applyMigrations } from "./migrations";
import { insertRows, selectValues, selectWideRows } from "./sql";
import { createStore } from "./store";

const FIRST_MIGRATION = {
  version: 1,
  statements: ["CREATE TABLE notes (text TEXT) STRICT"]
};

let store;

beforeEach(async () => {
  store = createStore(openNodeDatabase(":memory:"));
  await applyMigrations(store, [FIRST_MIGRATION]);
});

afterEach(() => store.close());

const readNotes = () =>
  store.read(reader => selectValues(reader, "SELECT text FROM notes"));

function writeNote(text, error?) {
  return store.write(async transaction => {
    await insertRows(transaction, "notes", [{ text }]);
    transaction.markChanged("thread", [text]);
    if (error) throw error;
  });
}

test("a failed write does not roll back a concurrent one", async () => {
  await Promise.allSettled([
    writeNote("lost", new Error("Failed")),
    writeNote("kept")
  ]);

  expect(await readNotes()).toEqual(["kept"]);
});

test("only committed changes are announced", async () => {
  const listener = jest.fn();
  store.changes.subscribe(listener);

  await Promise.allSettled([
    writeNote("lost", new Error("Failed")),
    writeNote("kept")
  ]);

  expect(listener.mock.calls).toEqual([
    [new Map([["thread", new Set(["kept"])]])]
  ]);
});

test("insertRows accepts more rows than one statement has parameters", async () => {
  const rows = Array.from({ length: 40_000 }, () => ({ text: "note" }));

  await store.write(transaction => insertRows(transaction, "notes", rows));

  expect(await readNotes()).toHaveLength(40_000);
});

test.each([
  [
    "quotes and backslashes",
    String.raw`"a" \ud83d \\`,
    String.raw`"a" \ud83d \\`
  ],
  ["JSON", '{ "a": [1] }', '{ "a": [1] }'],
  ["digits", "007", "007"],
  ["a null character", "a\0b", "a\0b"],
  ["an emoji", "🙈", "🙈"],
  ["an unpaired surrogate", "\\\ud83d!", "\\\ufffd!"]
])(
  "insertRows stores text with %s as UTF-8",
  async (_description, text, expectedText) => {
    await writeNote(text);

    expect(
      await store.read(reader =>
        selectValues(reader, "SELECT lower(hex(text)) FROM notes")
      )
    ).toEqual([Buffer.from(expectedText).toString("hex")]);
  }
);

test("insertRows stores every byte value of a blob", async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  await store.write(async transaction => {
    await transaction.execute("CREATE TABLE files (bytes BLOB) STRICT");
    await insertRows(transaction, "files", [{ bytes }]);
  });

  expect(
    await store.read(reader => selectValues(reader, "SELECT bytes FROM files"))
  ).toEqual([bytes]);
});

test.each([
  "",
  '{ "a": [1] }',
  "007",
  "null",
  String.raw`"a" \ud83d \\`,
  "a\0b\n",
  "🙈"
])("selectWideRows returns the text %j unchanged", async text => {
  await writeNote(text);

  expect(
    await store.read(reader =>
      selectWideRows(reader, { id: "rowid", text: "text" }, "FROM notes", [])
    )
  ).toEqual([{ id: 1, text }]);
});

test("a read does not wait for an earlier read", async () => {
  const order: string[] = [];

  await Promise.all([
    store.read(async () => {
      await setImmediate();
      order.push("slow");
    }),
    store.read(async () => order.push("fast"))
  ]);

  expect(order).toEqual(["fast", "slow"]);
});

function startSlowRead() {
  return store.read(async reader => {
    await setImmediate();
    return selectValues(reader, "SELECT text FROM notes");
  });
}

test("a write waits for every earlier read", async () => {
  const slowRead = startSlowRead();

  await Promise.all([readNotes(), writeNote("later")]);

  expect(await slowRead).toEqual([]);
});

test("a rejected read does not block a write", async () => {
  const read = store.read(reader => reader.selectRows("NOT SQL"));

  await Promise.allSettled([read, writeNote("kept")]);

  await expect(read).rejects.toMatchObject({ sqliteCodeName: "SQLITE_ERROR" });
  expect(await readNotes()).toEqual(["kept"]);
});

test("close waits for every earlier read", async () => {
  await writeNote("kept");
  const slowRead = startSlowRead();

  await Promise.all([readNotes(), store.close()]);

  expect(await slowRead).toEqual(["kept"]);
});

test("waitUntilIdle waits for every earlier read", async () => {
  const order: string[] = [];

  await Promise.all([
    store.read(async () => {
      await setImmediate();
      order.push("slow");
    }),
    store.read(async () => order.push("fast")),
    store.waitUntilIdle().then(() => order.push("idle"))
  ]);

  expect(order).toEqual(["fast", "slow", "idle"]);
});

test("a read waits for an earlier write", async () => {
  const write = store.write(async transaction => {
    await insertRows(transaction, "notes", [{ text: "first" }]);
    await setImmediate();
    await insertRows(transaction, "notes", [{ text: "second" }]);
  });

  expect(await readNotes()).toEqual(["first", "second"]);
  await write;
});

test("a write after one that is not durable waits for the disk again", async () => {
  const statements: string[] = [];
  const recordingStore = createStore(
    openNodeDatabase(":memory:", sql => statements.push(sql))
  );

  await recordingStore.write(async () => {}, { isDurable: false });
  await recordingStore.write(async () => {});
  await recordingStore.close();

  expect(statements).toEqual([
    "PRAGMA synchronous = NORMAL",
    "BEGIN IMMEDIATE",
    "COMMIT",
    "PRAGMA synchronous = FULL",
    "BEGIN IMMEDIATE",
    "COMMIT"
  ]);
});

test("a failure of the last statement rejects the write", async () => {
  const write = store.write(async transaction => {
    await insertRows(transaction, "notes", [{ text: "lost" }]);
    await transaction.execute("NOT SQL");
  });

  await expect(write).rejects.toMatchObject({ sqliteCodeName: "SQLITE_ERROR" });
  expect(await readNotes()).toEqual([]);
});

test("no statement runs after one that made SQLite roll back", async () => {
  const write = store.write(async transaction => {
    await transaction.execute(
      "INSERT OR ROLLBACK INTO notes (rowid) VALUES (1), (1)"
    );
    await insertRows(transaction, "notes", [{ text: "lost" }]);
  });

  await expect(write).rejects.toMatchObject({
    message: "UNIQUE constraint failed: notes.rowid"
  });
  expect(await readNotes()).toEqual([]);
});

test("a write that fills the disk stores nothing, and a smaller one succeeds", async () => {
  await store.read(reader => reader.selectRows("PRAGMA max_page_count = 10"));

  const write = store.write(async transaction => {
    for (const text of ["before", "a".repeat(100_000), "after"])
      await transaction.execute("INSERT INTO notes VALUES (?)", [text]);
  });

  await expect(write).rejects.toMatchObject({
    message: "database or disk is full"
  });
  await writeNote("kept");
  expect(await readNotes()).toEqual(["kept"]);
});

test("a statement waits until an asynchronous driver has finished the previous one", async () => {
  const calls: string[] = [];
  const asynchronousStore = createStore({
    async execute(sql) {
      calls.push(`start ${sql}`);
      await setImmediate();
      calls.push(`end ${sql}`);
      return [];
    },
    close: async () => {}
  });

  const write = asynchronousStore.write(async transaction => {
    await transaction.execute("FIRST");
    await transaction.execute("SECOND");
    throw new Error("Failed");
  });

  await expect(write).rejects.toThrow("Failed");
  expect(calls).toEqual(
    ["BEGIN IMMEDIATE", "FIRST", "SECOND", "ROLLBACK"].flatMap(sql => [
      `start ${sql}`,
      `end ${sql}`
    ])
  );
});

test("a failed migration leaves the data unchanged", async () => {
  await writeNote("kept");
  const failingMigration = {
    version: 2,
    statements: ["DELETE FROM notes", "NOT SQL"]
  };

  await expect(
    applyMigrations(store, [FIRST_MIGRATION, failingMigration])
  ).rejects.toMatchObject({ sqliteCodeName: "SQLITE_ERROR" });

  expect(await readNotes()).toEqual(["kept"]);
});

test("a database from a later version is refused", async () => {
  await expect(applyMigrations(store, [])).rejects.toThrow(
    "version 1 is newer"
  );
});
