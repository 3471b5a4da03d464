import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories)
    rmSync(directory, { recursive: true, force: true });
});

/** The directory is deleted after the last test of the importing file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "sheaf-crypto-"));
  directories.push(directory);
  return directory;
}
