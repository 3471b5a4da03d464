const LOCK_NAME = "sheaf-preview";

/**
 * Resolves once this tab is the only one running the preview, because SQLite's
 * OPFS pool opens its files exclusively. The lock is held until the tab unloads.
 */
export async function acquireTabLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(lock => lock.name === LOCK_NAME)) onBlocked();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}
