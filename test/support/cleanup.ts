const cleanupTasks: (() => unknown)[] = [];

afterEach(async () => {
  for (const runTask of cleanupTasks.splice(0).reverse()) await runTask();
});

/** Runs `task` after the current test, in reverse order of registration. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.push(task);
}
