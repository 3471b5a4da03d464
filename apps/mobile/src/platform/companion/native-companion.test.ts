import { createEmptySnapshot } from "@sheaf/core/companion";
import { DeviceEventEmitter, NativeModules } from "react-native";
import { createCompanionPlatform } from "./native-companion.ios";

// The real library runs, down to its native module.
jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  Object.assign(reactNative.NativeModules, {
    NativeBackgroundTimeIOS: {
      beginTask: jest.fn(() => 7),
      endTask: jest.fn()
    },
    NativeWidgetsIOS: { saveSnapshot: jest.fn() },
    WatchConnectivity: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      replyToMessageWithId: jest.fn(),
      updateApplicationContext: jest.fn()
    }
  });
  return reactNative;
});

const { NativeBackgroundTimeIOS, NativeWidgetsIOS, WatchConnectivity } =
  NativeModules;
const SNAPSHOT = createEmptySnapshot("signedOut");

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

test("saves the widgets' snapshot as JSON", async () => {
  await createCompanionPlatform().widgets.showSnapshot(SNAPSHOT);

  expect(NativeWidgetsIOS.saveSnapshot).toHaveBeenCalledWith(
    JSON.stringify(SNAPSHOT),
    []
  );
});

test("sends the watch's snapshot as JSON in the application context", () => {
  createCompanionPlatform().watch?.sendSnapshot(SNAPSHOT);

  expect(WatchConnectivity.updateApplicationContext).toHaveBeenCalledWith({
    snapshot: JSON.stringify(SNAPSHOT)
  });
});

test("passes a reply on, and answers its message with the result", () => {
  const requests: unknown[] = [];
  createCompanionPlatform().watch?.onReply(async ({ request, sendResult }) => {
    requests.push(request);
    sendResult({ status: "queued" });
  });

  DeviceEventEmitter.emit("WatchReceiveMessage", {
    id: "message-1",
    reply: { text: "OK" }
  });

  expect(requests).toEqual([{ text: "OK" }]);
  expect(WatchConnectivity.replyToMessageWithId).toHaveBeenCalledWith(
    "message-1",
    {
      result: '{"status":"queued"}'
    }
  );
});

test("delays the app's suspension while a reply is in progress", () => {
  createCompanionPlatform().watch?.onReply(() => new Promise(() => {}));

  DeviceEventEmitter.emit("WatchReceiveMessage", { reply: {} });

  expect(NativeBackgroundTimeIOS.beginTask).toHaveBeenCalledTimes(1);
  expect(NativeBackgroundTimeIOS.endTask).not.toHaveBeenCalled();
});

test.each([
  ["WatchReceiveMessage", { refresh: true }],
  ["WatchInstallStatusChanged", { installed: true }]
])("%s with %j requests a refresh", (eventName, payload) => {
  const listener = jest.fn();
  createCompanionPlatform().watch?.onRefreshRequest(listener);

  DeviceEventEmitter.emit(eventName, payload);

  expect(listener).toHaveBeenCalledTimes(1);
});
