import { mkdirSync, writeFileSync } from "node:fs";
import { pathToFileURL } from "node:url";
import { createLogger, systemClock } from "@sheaf/core/runtime";
import { AppState, Linking, Platform } from "react-native";
import { createIncomingShare } from "./incoming-share";
import { IOS_INBOX_DIRECTORY } from "./media-directories";
import type { IncomingShare } from "./types";

const mockTakeShare = jest.fn();

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../test/phone-project/mocks/react-native-fs")
);
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual(
    "react-native/Libraries/TurboModule/TurboModuleRegistry"
  );
  return {
    ...registry,
    get: (name: string) =>
      name === "NativeIncomingShare"
        ? { takeShare: () => mockTakeShare() }
        : registry.get(name)
  };
});

function waitForShare(
  platformName: "ios" | "android"
): Promise<IncomingShare | null> {
  jest.replaceProperty(Platform, "OS", platformName);
  const incomingShare = createIncomingShare(
    createLogger(() => {}, systemClock)
  );
  return new Promise(resolve => incomingShare.subscribe(resolve));
}

function createInboxFile(name: string): string {
  mkdirSync(IOS_INBOX_DIRECTORY, { recursive: true });
  writeFileSync(`${IOS_INBOX_DIRECTORY}/${name}`, "content");
  return pathToFileURL(`${IOS_INBOX_DIRECTORY}/${name}`).href;
}

function openUrl(url: string): void {
  jest.mocked(Linking).addEventListener.mock.lastCall?.[1]({ url });
}

test("iOS: reads the file that launched the app", async () => {
  const uri = createInboxFile("Lease 2027.pdf");
  jest.mocked(Linking).getInitialURL.mockResolvedValue(uri);

  const share = await waitForShare("ios");

  expect(share?.files).toEqual([
    {
      uri,
      fileName: "Lease 2027.pdf",
      mimeType: "application/pdf",
      sizeBytes: 7
    }
  ]);
});

test("iOS: ignores a file outside the inbox", async () => {
  jest.mocked(Linking).getInitialURL.mockResolvedValue(null);
  const share = waitForShare("ios");

  openUrl(createInboxFile("../sheaf.db"));
  openUrl(createInboxFile("notes.txt"));

  expect(await share).toMatchObject({ files: [{ fileName: "notes.txt" }] });
});

test("Android: reads a share intent when the app becomes active", async () => {
  mockTakeShare
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ text: "https://example.org", files: [] });
  const share = waitForShare("android");

  jest.mocked(AppState).addEventListener.mock.lastCall?.[1]("active");

  expect(await share).toEqual({ text: "https://example.org", files: [] });
});

test("Android: names a file whose provider gives no name", async () => {
  const file = {
    uri: "content://gallery/1",
    name: null,
    type: "image/png",
    size: null
  };
  mockTakeShare.mockResolvedValueOnce({ text: "", files: [file] });

  expect(await waitForShare("android")).toMatchObject({
    files: [{ fileName: "file.png" }]
  });
});
