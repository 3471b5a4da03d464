/// <reference lib="dom.asynciterable" />
import type { Page } from "@playwright/test";

const POOL_DIRECTORY_PATH = [".opfs-sahpool", ".opaque"];

/** Inspects the browser's storage directly, not through the preview's stand-ins. */
export function readBrowserStorage(page: Page) {
  return page.evaluate(async directoryPath => {
    let directory = await navigator.storage.getDirectory();
    for (const name of directoryPath) {
      directory = await directory.getDirectoryHandle(name);
    }

    let hasDatabase = false;
    for await (const name of directory.keys()) {
      const file = await (await directory.getFileHandle(name)).getFile();
      // An unused file of SQLite's pool consists of its 4,096-byte header.
      hasDatabase ||= file.size > 4096;
    }

    return {
      hasDatabase,
      hasMedia: (await caches.keys()).length > 0,
      hasKeys: localStorage.length > 0
    };
  }, POOL_DIRECTORY_PATH);
}
