import "./mock-native-code";
import { Platform } from "react-native";
import { MIRA, startTestDeployment, waitUntil } from "../support";
import { startProcess } from "./start-process";

function startHeadlessTask(taskName: string, data = {}) {
  const { AppRegistry } = jest.requireMock("react-native");
  AppRegistry.startHeadlessTask(1, taskName, data);
}

function startBackgroundRefresh() {
  const { configure } = jest.requireMock("react-native-background-fetch");
  const [, onEvent] = configure.mock.lastCall;
  onEvent("react-native-background-fetch");
}

/** What native code calls once it has loaded the bundle, by the reason for the start. */
const BACKGROUND_STARTS =
  Platform.OS === "ios"
    ? { "a background refresh": startBackgroundRefresh }
    : {
        "the sync service": () => startHeadlessTask("SyncConnection"),
        "an alarm": () => startHeadlessTask("WakeAlarm"),
        "a push message": () =>
          startHeadlessTask("UnifiedPushEvent", { kind: "wake", payload: "" })
      };

/** Signs in, syncs a chat and ends the process. */
async function storeSessionWithChat() {
  const { homeserver, account, bridges } = await startTestDeployment();
  const chat = await bridges.whatsapp.createDirectChat(MIRA);
  const { sessionManager, runBackgroundTask, stopServices } =
    startProcess().services;
  await sessionManager.signInWithPassword(
    await sessionManager.discoverHomeserver(homeserver.baseUrl),
    account.username,
    account.password
  );
  await runBackgroundTask(async () => {});
  await stopServices();
  jest.resetModules();
  return chat;
}

beforeEach(() => jest.resetModules());

test.each(Object.entries(BACKGROUND_STARTS))(
  "a process started by %s notifies of a new message",
  async (_reason, startTask) => {
    const chat = await storeSessionWithChat();
    await chat.contact.sendText("Lunch?");
    const notifyKit = jest.requireMock("react-native-notify-kit").default;

    startProcess();
    startTask();

    await waitUntil(() =>
      expect(notifyKit.displayNotification).toHaveBeenCalledWith(
        expect.objectContaining({ title: "Mira", body: "Lunch?" })
      )
    );
  }
);
