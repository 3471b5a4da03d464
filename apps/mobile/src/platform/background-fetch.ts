import {
  createAsyncEmitter,
  type AsyncEmitter,
  type Logger
} from "@sheaf/core/runtime";
import type { IdleTasks } from "@sheaf/core/session";
import { AppState, Platform } from "react-native";
import BackgroundFetch from "react-native-background-fetch";

/** Info.plist must permit it. */
export const IOS_IDLE_TASK_ID = "com.transistorsoft.idle";

/** The least that either system accepts. Each chooses the real interval itself. */
const MIN_INTERVAL_MINUTES = 15;

/** iOS runs this as the background refresh, and ignores all but the interval. On Android it is the idle task. */
const DEFAULT_TASK = {
  minimumFetchInterval: MIN_INTERVAL_MINUTES,
  requiresCharging: true,
  requiresDeviceIdle: true,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true
};

/** A processing task, which iOS runs only while the device is idle. */
const IOS_IDLE_TASK = {
  taskId: IOS_IDLE_TASK_ID,
  delay: MIN_INTERVAL_MINUTES * 60_000,
  periodic: true,
  requiresCharging: true
};

/** iOS only. */
export interface BackgroundRefresh {
  onRefresh: AsyncEmitter<AbortSignal>["subscribe"];
  /** Rejects if the user has turned background refresh off. */
  startRefresh(): Promise<void>;
  stopRefresh(): Promise<void>;
}

async function waitUntilAppActive(): Promise<void> {
  if (AppState.currentState === "active") return;
  await new Promise<void>(resolve => {
    const subscription = AppState.addEventListener("change", state => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/** The library has one listener for all tasks, so call this once, while the bundle loads. */
export function startBackgroundFetch(logger: Logger): {
  idleTasks: IdleTasks;
  backgroundRefresh: BackgroundRefresh;
} {
  const isIos = Platform.OS === "ios";
  const idlePeriods = createAsyncEmitter<AbortSignal>();
  const refreshes = createAsyncEmitter<AbortSignal>();
  const runningTasks = new Map<string, AbortController>();
  let isRefreshScheduled = false;

  function finishTask(taskId: string) {
    runningTasks.get(taskId)?.abort();
    runningTasks.delete(taskId);
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string) {
    const controller = new AbortController();
    runningTasks.set(taskId, controller);
    const isRefresh = isIos && taskId !== IOS_IDLE_TASK_ID;
    try {
      await (isRefresh ? refreshes : idlePeriods).emit(controller.signal);
    } finally {
      if (!controller.signal.aborted) finishTask(taskId);
    }
  }

  async function scheduleTasks() {
    isRefreshScheduled = true;
    try {
      await BackgroundFetch.configure(
        DEFAULT_TASK,
        taskId => void runTask(taskId),
        finishTask
      );
      if (isIos) await BackgroundFetch.scheduleTask(IOS_IDLE_TASK);
    } catch (error) {
      isRefreshScheduled = false;
      logger.warn("backgroundFetch.unavailable", error);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) finishTask(taskId);
    else await runTask(taskId);
  });
  // On Android, `configure` ends the running job, which can be what started this process.
  if (isIos) void scheduleTasks();
  else void waitUntilAppActive().then(scheduleTasks);

  return {
    idleTasks: { onIdle: idlePeriods.subscribe },
    backgroundRefresh: {
      onRefresh: refreshes.subscribe,
      async startRefresh() {
        const status = await BackgroundFetch.status();
        if (status !== BackgroundFetch.STATUS_AVAILABLE)
          throw new Error(
            `Background refresh is unavailable: status ${status}`
          );
        // Configuring again would postpone the next refresh.
        if (!isRefreshScheduled) await scheduleTasks();
      },
      async stopRefresh() {
        isRefreshScheduled = false;
        // This cancels the idle task too.
        await BackgroundFetch.stop();
        await BackgroundFetch.scheduleTask(IOS_IDLE_TASK);
      }
    }
  };
}
