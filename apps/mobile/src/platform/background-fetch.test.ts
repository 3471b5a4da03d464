import { setImmediate } from "node:timers/promises";
import { createLogger, systemClock } from "@sheaf/core/runtime";
import plist from "plist";
import { AppState, Platform, type AppStateStatus } from "react-native";
import BackgroundFetch from "react-native-background-fetch";
import { readProjectFile } from "../../../../test/phone-project/project-files";
import { IOS_IDLE_TASK_ID, startBackgroundFetch } from "./background-fetch";

jest.mock("react-native-background-fetch", () => ({
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
  scheduleTask: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn()
}));

const library = jest.mocked(BackgroundFetch);

function launchApp(os: "android" | "ios", appState: AppStateStatus) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", os);
  AppState.currentState = appState;
  return startBackgroundFetch(createLogger(() => {}, systemClock));
}

async function startAdapter(os: "android" | "ios") {
  const { idleTasks, backgroundRefresh } = launchApp(os, "active");
  const idleListener = jest.fn<Promise<void>, [AbortSignal]>();
  const refreshListener = jest.fn(async () => {});
  idleTasks.onIdle(idleListener);
  backgroundRefresh.onRefresh(refreshListener);
  await setImmediate();
  const [configuration, startTask, expireTask] =
    library.configure.mock.calls[0]!;
  return {
    backgroundRefresh,
    idleListener,
    refreshListener,
    configuration,
    startTask,
    expireTask
  };
}

test("Android's task waits until the device is idle and charging", async () => {
  const { configuration } = await startAdapter("android");

  expect(configuration).toMatchObject({
    requiresCharging: true,
    requiresDeviceIdle: true
  });
});

test("Android's headless task runs the idle listener, then finishes", async () => {
  const { idleListener } = await startAdapter("android");
  const [runHeadlessTask] = library.registerHeadlessTask.mock.calls[0]!;

  await runHeadlessTask({ taskId: "default", timeout: false });

  expect(idleListener).toHaveBeenCalledTimes(1);
  expect(library.finish.mock.calls).toEqual([["default"]]);
});

test("a headless launch on Android does not configure the running job", async () => {
  launchApp("android", "background");

  await setImmediate();

  expect(library.configure.mock.calls).toEqual([]);
});

test("after a headless launch, Android's task is configured when the app opens", async () => {
  launchApp("android", "background");
  const [, changeAppState] =
    jest.mocked(AppState).addEventListener.mock.calls[0]!;

  changeAppState("active");
  await setImmediate();

  expect(library.configure.mock.calls).toHaveLength(1);
});

test.each([
  [IOS_IDLE_TASK_ID, 1, 0],
  ["com.transistorsoft.fetch", 0, 1]
])(
  "on iOS the task %s reaches only its own listener",
  async (taskId, idleCount, refreshCount) => {
    const { startTask, idleListener, refreshListener } =
      await startAdapter("ios");

    startTask(taskId);

    expect(idleListener).toHaveBeenCalledTimes(idleCount);
    expect(refreshListener).toHaveBeenCalledTimes(refreshCount);
  }
);

test("a timeout aborts the listener and finishes the task once", async () => {
  const { startTask, expireTask, idleListener } = await startAdapter("ios");
  startTask(IOS_IDLE_TASK_ID);

  expireTask?.(IOS_IDLE_TASK_ID);

  expect(idleListener.mock.calls[0]?.[0].aborted).toBe(true);
  await setImmediate();
  expect(library.finish.mock.calls).toEqual([[IOS_IDLE_TASK_ID]]);
});

test("stopping the refresh schedules the idle task again", async () => {
  const { backgroundRefresh } = await startAdapter("ios");
  library.scheduleTask.mockClear();

  await backgroundRefresh.stopRefresh();

  expect(library.scheduleTask.mock.calls).toMatchObject([
    [{ taskId: IOS_IDLE_TASK_ID, requiresCharging: true }]
  ]);
});

test("the refresh is configured again only after it was stopped", async () => {
  const { backgroundRefresh } = await startAdapter("ios");
  await backgroundRefresh.startRefresh();
  expect(library.configure.mock.calls).toHaveLength(1);

  await backgroundRefresh.stopRefresh();
  await backgroundRefresh.startRefresh();

  expect(library.configure.mock.calls).toHaveLength(2);
});

test("Info.plist permits the idle task", () => {
  expect(plist.parse(readProjectFile("ios/Sheaf/Info.plist"))).toMatchObject({
    BGTaskSchedulerPermittedIdentifiers: expect.arrayContaining([
      IOS_IDLE_TASK_ID
    ]),
    UIBackgroundModes: expect.arrayContaining(["processing"])
  });
});
