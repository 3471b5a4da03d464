import BackgroundTime from "../../specs/NativeBackgroundTimeIOS";

/** Keeps iOS from suspending the app until `task` has settled, for about 30 seconds at most. */
export async function runWithBackgroundTime(
  task: () => Promise<void>
): Promise<void> {
  const taskId = BackgroundTime?.beginTask();
  try {
    await task();
  } finally {
    if (taskId !== undefined) BackgroundTime?.endTask(taskId);
  }
}
