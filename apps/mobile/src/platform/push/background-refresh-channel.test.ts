import { createLogger, systemClock } from "@sheaf/core/runtime";
import { waitFor } from "@testing-library/react-native";
import BackgroundFetch from "react-native-background-fetch";
import { startBackgroundFetch } from "../background-fetch";
import { createBackgroundRefreshChannel } from "./background-refresh-channel";

jest.mock("react-native-background-fetch", () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  scheduleTask: jest.fn(),
  finish: jest.fn()
}));

const library = jest.mocked(BackgroundFetch);

function createChannel() {
  const logger = createLogger(() => {}, systemClock);
  return createBackgroundRefreshChannel(
    startBackgroundFetch(logger).backgroundRefresh
  );
}

test("a refresh is reported finished only after the app has handled it", async () => {
  const events: string[] = [];
  library.finish.mockImplementation(taskId =>
    events.push(`finished ${taskId}`)
  );
  const channel = createChannel();
  channel.onMessage(async () => {
    await new Promise(setImmediate);
    events.push("handled");
  });
  await channel.register();
  const [, startRefresh] = library.configure.mock.lastCall!;

  startRefresh("react-native-background-fetch");

  await waitFor(() =>
    expect(events).toEqual([
      "handled",
      "finished react-native-background-fetch"
    ])
  );
});

test("registration rejects if the user has turned background refresh off", async () => {
  library.status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

  await expect(createChannel().register()).rejects.toThrow("unavailable");
});
