import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync
} from "node:fs";
import os from "node:os";
import path from "node:path";

const CACHE_DIRECTORY = path.join(os.homedir(), ".cache", "sheaf");

export function verifyChecksum(filePath: string, expectedSha256: string): void {
  const checksum = createHash("sha256")
    .update(readFileSync(filePath))
    .digest("hex");
  if (checksum !== expectedSha256)
    throw new Error(
      `${filePath} has SHA-256 ${checksum}, expected ${expectedSha256}`
    );
}

/**
 * Returns the path of the cache entry `name`. On first use, `createEntry` builds
 * it in a temporary directory and returns its path, so a failure caches nothing.
 */
export function getCacheEntry(
  name: string,
  createEntry: (workingDirectory: string) => string
): string {
  const entryPath = path.join(CACHE_DIRECTORY, name);
  if (existsSync(entryPath)) return entryPath;

  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const workingDirectory = mkdtempSync(`${entryPath}-`);
  try {
    renameSync(createEntry(workingDirectory), entryPath);
  } finally {
    rmSync(workingDirectory, { recursive: true, force: true });
  }
  return entryPath;
}
