import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse
} from "node:http";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { writeFile } from "@dr.pogodin/react-native-fs";
import { MEDIA_DIRECTORY } from "./file-system";
import { createMediaStore } from "./media-store";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../test/phone-project/mocks/react-native-fs")
);
jest.mock("react-native-quick-crypto", () => ({
  ...jest.requireActual("node:buffer"),
  ...jest.requireActual("node:crypto")
}));

const CONTENT = Buffer.from([0x89, 0x50, 0x00, 0xff, 0xfe]);

const mediaStore = createMediaStore();
const handleRequest = jest.fn(
  (_request: IncomingMessage, response: ServerResponse) => {
    response.end(CONTENT);
  }
);
const server = createServer(handleRequest);

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

function downloadFile(fileName = "avatar") {
  const { port } = server.address() as AddressInfo;
  return mediaStore.downloadFile({
    url: `http://127.0.0.1:${port}/media`,
    headers: { Authorization: "Bearer token" },
    fileName
  });
}

test.each([
  ["a plain name", "avatar"],
  ["a name with URI syntax", "example.org%3A8448_a b#c?d"],
  ["a name over the file system's length limit", "a".repeat(300)]
])(
  "returns a URI with the downloaded bytes for %s",
  async (_description, fileName) => {
    const uri = await downloadFile(fileName);

    expect(readFileSync(fileURLToPath(uri))).toEqual(CONTENT);
  }
);

test("finds a downloaded file under its own name only", async () => {
  const uri = await downloadFile("avatar");

  expect(await mediaStore.findFile("avatar")).toBe(uri);
  expect(await mediaStore.findFile("Avatar")).toBeNull();
});

test("sends the headers and bypasses the HTTP cache", async () => {
  await downloadFile();

  expect(handleRequest.mock.lastCall?.[0].headers).toMatchObject({
    authorization: "Bearer token",
    "cache-control": "no-store"
  });
});

test.each([206, 401, 404, 502])("stores nothing on status %i", async status => {
  handleRequest.mockImplementationOnce((_request, response) => {
    response.writeHead(status).end("{}");
  });

  await expect(downloadFile()).rejects.toMatchObject({ status });
  expect(existsSync(MEDIA_DIRECTORY)).toBe(false);
});

test("stores nothing if the connection drops during the body", async () => {
  handleRequest.mockImplementationOnce((_request, response) => {
    response.writeHead(200, { "Content-Length": 1000 });
    response.write(CONTENT, () => response.destroy());
  });

  await expect(downloadFile()).rejects.toMatchObject({ isAxiosError: true });
  expect(existsSync(MEDIA_DIRECTORY)).toBe(false);
});

test("leaves no partial file if the disk fills up", async () => {
  jest.mocked(writeFile).mockImplementationOnce(async path => {
    writeFileSync(path, "partial");
    throw new Error("ENOSPC");
  });

  await expect(downloadFile()).rejects.toThrow("ENOSPC");
  expect(readdirSync(MEDIA_DIRECTORY)).toEqual([]);
});

test("concurrent downloads of one file both succeed", async () => {
  const [firstUri, secondUri] = await Promise.all([
    downloadFile(),
    downloadFile()
  ]);

  expect(secondUri).toBe(firstUri);
});

test("deleteAllFiles deletes downloaded files", async () => {
  await downloadFile();

  await mediaStore.deleteAllFiles();

  expect(existsSync(MEDIA_DIRECTORY)).toBe(false);
});

test("deleteAllFiles cancels a download in flight", async () => {
  handleRequest.mockImplementationOnce(async (_request, response) => {
    await mediaStore.deleteAllFiles();
    response.end(CONTENT);
  });

  await expect(downloadFile()).rejects.toMatchObject({ code: "ERR_CANCELED" });
  expect(existsSync(MEDIA_DIRECTORY)).toBe(false);
});

test("downloads again after deleteAllFiles", async () => {
  await mediaStore.deleteAllFiles();

  const uri = await downloadFile();

  expect(readFileSync(fileURLToPath(uri))).toEqual(CONTENT);
});
