import type { TaskQueue } from "../runtime";

interface AccessQueue {
  /** Waits for earlier exclusive tasks, and runs concurrently with other shared ones. */
  enqueueShared: TaskQueue;
  /** Waits for every earlier task. */
  enqueueExclusive: TaskQueue;
}

/** Resolves without a value, so that a chain of these retains no results. */
async function waitForSettlement(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

/** A first-in, first-out readers-writer lock. */
export function createAccessQueue(): AccessQueue {
  let exclusiveTasks = Promise.resolve();
  let allTasks = Promise.resolve();

  return {
    enqueueShared(task) {
      const result = exclusiveTasks.then(task);
      allTasks = waitForSettlement([allTasks, result]);
      return result;
    },
    enqueueExclusive(task) {
      const result = allTasks.then(task);
      allTasks = waitForSettlement([result]);
      exclusiveTasks = allTasks;
      return result;
    }
  };
}
