import {
  existsSync,
  mkdirSync,
  readFileSync,
  utimesSync,
  writeFileSync
} from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import {
  DocumentDirectoryPath,
  TemporaryDirectoryPath
} from "@dr.pogodin/react-native-fs";
import {
  getFileUri,
  type FileTransfer,
  type MediaPath
} from "@sheaf/core/media";
import { File } from "expo-file-system";
import { mediaStore } from "./media-store";

const mockDownloadAsync = jest.fn(async () => null);

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../test/phone-project/mocks/react-native-fs")
);
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:buffer"));
jest.mock("expo-file-system", () => ({
  File: class {
    static createDownloadTask() {
      return { downloadAsync: mockDownloadAsync };
    }
    async upload() {
      return { status: 200, body: "{}" };
    }
  }
}));

const CACHED_PATH: MediaPath = { directory: "cache", name: "a.png" };
const STAGED_PATH: MediaPath = { directory: "outbox", name: "b.png" };
const BYTES = new Uint8Array([0x89, 0x50, 0x00, 0xff, 0xfe]);

const transfer: FileTransfer = {
  url: "https://example.org/media",
  headers: { Authorization: "Bearer token" },
  path: CACHED_PATH,
  signal: new AbortController().signal,
  onProgress: () => {}
};
const expectedTaskOptions = {
  headers: transfer.headers,
  signal: transfer.signal,
  sessionType: "foreground"
};

function createFile(filePath: string): string {
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, "content");
  return pathToFileURL(filePath).href;
}

const getFilePath = async (path: MediaPath) =>
  fileURLToPath(await getFileUri(mediaStore, path));

test("overwrites a range and keeps the bytes around it", async () => {
  await mediaStore.writeBytes(CACHED_PATH, 0, BYTES);

  await mediaStore.writeBytes(CACHED_PATH, 2, new Uint8Array([7]));

  expect([...(await mediaStore.readBytes(CACHED_PATH, 1, 3))]).toEqual([
    0x50, 7, 0xff
  ]);
});

test("lists no files in a directory that the system has purged", async () => {
  expect(await mediaStore.listFiles("cache")).toEqual([]);
});

test("finding a file updates its lastUsedTs", async () => {
  await mediaStore.writeBytes(CACHED_PATH, 0, BYTES);
  utimesSync(await getFilePath(CACHED_PATH), 0, 0);

  await mediaStore.findFile(CACHED_PATH);

  const [file] = await mediaStore.listFiles("cache");
  expect(file?.lastUsedTs).toBeGreaterThan(0);
});

test("copies a picked file whose URI is percent-encoded", async () => {
  const uri = createFile(`${TemporaryDirectoryPath}Büro 50% #1.pdf`);

  await mediaStore.copyFile(uri, STAGED_PATH);

  expect(readFileSync(await getFilePath(STAGED_PATH), "utf8")).toBe("content");
});

test("keeps queued attachments where the system does not purge them", async () => {
  await mediaStore.writeBytes(STAGED_PATH, 0, BYTES);

  expect(await getFilePath(STAGED_PATH)).toContain(DocumentDirectoryPath);
});

test("deletes a picker's temporary copy", async () => {
  const uri = createFile(`${TemporaryDirectoryPath}photo 1.jpg`);

  await mediaStore.deleteTemporaryFile(uri);

  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test("does not delete a file outside the temporary directories", async () => {
  const uri = createFile(`${DocumentDirectoryPath}/sheaf.db`);
  createFile(`${TemporaryDirectoryPath}photo.jpg`);

  await mediaStore.deleteTemporaryFile(
    `file://${TemporaryDirectoryPath}../Documents/sheaf.db`
  );

  expect(existsSync(fileURLToPath(uri))).toBe(true);
});

test("deleteAllFiles deletes cached and queued files", async () => {
  await mediaStore.writeBytes(CACHED_PATH, 0, BYTES);
  await mediaStore.writeBytes(STAGED_PATH, 0, BYTES);

  await mediaStore.deleteAllFiles();

  expect(await mediaStore.findFile(CACHED_PATH)).toBeNull();
  expect(await mediaStore.findFile(STAGED_PATH)).toBeNull();
});

test("deleteAllFiles deletes a copy that a picker left behind", async () => {
  const uri = createFile(`${TemporaryDirectoryPath}photo.jpg`);

  await mediaStore.deleteAllFiles();

  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test("downloads in a cancellable foreground session", async () => {
  const createTask = jest.spyOn(File, "createDownloadTask");

  await mediaStore.downloadFile(transfer);

  expect(createTask.mock.lastCall?.[2]).toMatchObject(expectedTaskOptions);
});

test("rejects a cancelled download whose native task never settles", async () => {
  const controller = new AbortController();
  mockDownloadAsync.mockImplementationOnce(() => {
    controller.abort();
    return new Promise(() => {});
  });

  await expect(
    mediaStore.downloadFile({ ...transfer, signal: controller.signal })
  ).rejects.toThrow("aborted");
});

test("uploads in a cancellable foreground session", async () => {
  const upload = jest.spyOn(File.prototype, "upload");

  await mediaStore.uploadFile(transfer);

  expect(upload.mock.lastCall?.[1]).toMatchObject(expectedTaskOptions);
});
