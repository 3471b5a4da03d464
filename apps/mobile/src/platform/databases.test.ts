import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { isSQLCipher, open } from "@op-engineering/op-sqlite";
import { createDatabaseProvider } from "./databases";
import { DATABASE_DIRECTORY } from "./file-system";

const mockExecute = jest.fn();

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../test/phone-project/mocks/react-native-fs")
);
jest.mock("@op-engineering/op-sqlite", () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(() => ({ execute: mockExecute }))
}));

const ENCRYPTION_KEY = "0f".repeat(32);

beforeEach(() => jest.clearAllMocks());

test("rejects a build without SQLCipher", () => {
  jest.mocked(isSQLCipher).mockReturnValueOnce(false);

  expect(createDatabaseProvider).toThrow("without SQLCipher");
});

test("opens the file with a raw key", async () => {
  await createDatabaseProvider().openDatabase("main.db", ENCRYPTION_KEY);

  expect(open).toHaveBeenCalledWith({
    name: "main.db",
    location: DATABASE_DIRECTORY,
    encryptionKey: `x'${ENCRYPTION_KEY}'`
  });
});

test.each([
  ["empty", ""],
  ["too short", "0f".repeat(31)],
  ["not hexadecimal", "zz".repeat(32)]
])(
  "opens no file with a key that is %s",
  async (_description, encryptionKey) => {
    await expect(
      createDatabaseProvider().openDatabase("main.db", encryptionKey)
    ).rejects.toThrow("64 hexadecimal digits");
    expect(open).not.toHaveBeenCalled();
  }
);

test("returns a blob as a Uint8Array and other values unchanged", async () => {
  const database = await createDatabaseProvider().openDatabase(
    "main.db",
    ENCRYPTION_KEY
  );
  mockExecute.mockResolvedValueOnce({
    rows: [
      { id: 1, body: "Hi", url: null, vector: Uint8Array.of(0, 255).buffer }
    ]
  });

  expect(await database.execute("SELECT * FROM messages")).toStrictEqual([
    { id: 1, body: "Hi", url: null, vector: Uint8Array.of(0, 255) }
  ]);
});

test("deletes a database with its journal files, and no other database", async () => {
  mkdirSync(DATABASE_DIRECTORY, { recursive: true });
  for (const name of [
    "main.db",
    "main.db-wal",
    "main.db-shm",
    "main.db-journal",
    "crypto.db"
  ]) {
    writeFileSync(`${DATABASE_DIRECTORY}/${name}`, "");
  }

  await createDatabaseProvider().deleteDatabase("main.db");

  expect(readdirSync(DATABASE_DIRECTORY)).toEqual(["crypto.db"]);
});

test("deleting a missing database succeeds", async () => {
  await expect(
    createDatabaseProvider().deleteDatabase("main.db")
  ).resolves.toBeUndefined();
});
