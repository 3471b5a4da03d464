import { readdirSync, readFileSync } from "node:fs";
import { appendFile } from "@dr.pogodin/react-native-fs";
import type { LogEntry } from "@sheaf/core/runtime";
import { LOG_DIRECTORY } from "./file-system";
import { createLogSink, readLogLines } from "./log-sink";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../test/phone-project/mocks/react-native-fs")
);

const createEntry = (ts: number): LogEntry => ({
  ts,
  level: "info",
  event: "sync.started"
});

const THREE_LINES_BYTES = 3 * `${JSON.stringify(createEntry(1))}\n`.length;

async function writeEntries(timestamps: number[]) {
  const writeEntry = createLogSink(THREE_LINES_BYTES);
  await Promise.all(timestamps.map(createEntry).map(writeEntry));
}

function readEntries(fileName: string): unknown[] {
  const text = readFileSync(`${LOG_DIRECTORY}/${fileName}`, "utf8");
  return text
    .trimEnd()
    .split("\n")
    .map(line => JSON.parse(line));
}

test("appends concurrent entries in order", async () => {
  await writeEntries([1, 2]);

  expect(readEntries("current.log")).toEqual([1, 2].map(createEntry));
});

test("keeps only the current file and the last full one", async () => {
  await writeEntries([1, 2, 3, 4, 5, 6, 7]);

  expect(readdirSync(LOG_DIRECTORY)).toEqual(["current.log", "previous.log"]);
  expect(readEntries("previous.log")).toEqual([4, 5, 6].map(createEntry));
  expect(readEntries("current.log")).toEqual([createEntry(7)]);
});

test("reads the lines of both files, oldest first", async () => {
  await writeEntries([1, 2, 3, 4]);

  expect(await readLogLines()).toEqual(
    [1, 2, 3, 4].map(ts => JSON.stringify(createEntry(ts)))
  );
});

test("reads no lines before the first entry", async () => {
  expect(await readLogLines()).toEqual([]);
});

test("counts the entries of an earlier launch toward the size limit", async () => {
  await writeEntries([1, 2]);

  await writeEntries([3, 4]);

  expect(readEntries("current.log")).toEqual([createEntry(4)]);
});

test("reports a failed write on the next line only", async () => {
  jest.mocked(appendFile).mockRejectedValueOnce(new Error("ENOSPC"));

  await writeEntries([1, 2, 3]);

  expect(readEntries("current.log")).toEqual([
    { ...createEntry(2), failedWriteCount: 1 },
    createEntry(3)
  ]);
});
