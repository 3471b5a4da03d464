import { setImmediate as flushPromises } from "node:timers/promises";
import { AppRegistry } from "react-native";
import { createSyncServiceChannel } from "./sync-service-channel";
import { createUnifiedPushChannel } from "./unified-push-channel";

const ENDPOINT = "https://ntfy.example.org/upAbCdEf123456?up=1";

const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation();

const nativePush = {
  startSyncService: jest.fn(),
  stopSyncService: jest.fn(),
  listDistributors: jest.fn(),
  selectDistributor: jest.fn(),
  registerUnifiedPush: jest.fn(),
  unregisterUnifiedPush: jest.fn()
};

/** Starts the most recently registered task, as the native service does. */
function runTask(data: object = {}) {
  const [, provideTask] = registerHeadlessTask.mock.lastCall!;
  return provideTask()(data);
}

describe("the sync service's task", () => {
  test("wakes the app", async () => {
    const listener = jest.fn();
    createSyncServiceChannel(nativePush).onMessage(listener);

    void runTask();

    expect(listener).toHaveBeenCalledWith({ kind: "wake", payload: "" });
  });

  test("stays pending until the channel is unregistered", async () => {
    const channel = createSyncServiceChannel(nativePush);
    await channel.register();
    const task = runTask().then(() => "finished");
    expect(await Promise.race([task, flushPromises("pending")])).toBe(
      "pending"
    );

    await channel.unregister();

    expect(await task).toBe("finished");
  });

  test("finishes after a reboot if nobody is signed in", async () => {
    const channel = createSyncServiceChannel(nativePush);
    channel.onMessage(() => channel.unregister());

    await expect(runTask()).resolves.toBeUndefined();
  });
});

describe("UnifiedPush", () => {
  afterEach(() => jest.useRealTimers());

  test("registration resolves with the distributor's endpoint", async () => {
    const registration = createUnifiedPushChannel(nativePush).register();

    await runTask({ kind: "endpoint", endpoint: ENDPOINT });

    expect(await registration).toMatchObject({ endpoint: ENDPOINT });
  });

  test("registration rejects if the distributor does not answer", async () => {
    jest.useFakeTimers();
    const registration = createUnifiedPushChannel(nativePush).register();

    jest.runAllTimers();

    await expect(registration).rejects.toThrow("no endpoint");
  });

  test("registering in response to an endpoint does not ask the distributor again", async () => {
    const registerUnifiedPush = jest.fn();
    const channel = createUnifiedPushChannel({
      ...nativePush,
      registerUnifiedPush
    });
    const onRegistration = jest.fn();
    channel.onMessage(() => channel.register().then(onRegistration));

    await runTask({ kind: "endpoint", endpoint: ENDPOINT });

    expect(onRegistration.mock.calls).toMatchObject([[{ endpoint: ENDPOINT }]]);
    expect(registerUnifiedPush).not.toHaveBeenCalled();
  });

  test("an endpoint that nobody requested is a message", async () => {
    const listener = jest.fn();
    createUnifiedPushChannel(nativePush).onMessage(listener);

    await runTask({ kind: "endpoint", endpoint: ENDPOINT });

    expect(listener).toHaveBeenCalledWith({
      kind: "endpoint",
      endpoint: ENDPOINT
    });
  });
});
