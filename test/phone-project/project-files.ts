import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const MOBILE_DIRECTORY = path.resolve(__dirname, "../../apps/mobile");

const GENERATED_DIRECTORY_PATTERN =
  /^(\..*|build|DerivedData|node_modules|Pods|vendor|xcuserdata)$/;

/** A relative `filePath` starts at apps/mobile. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), "utf8");
}

function listSourceFiles(directory: string): string[] {
  const entries = readdirSync(path.join(MOBILE_DIRECTORY, directory), {
    withFileTypes: true
  });
  return entries.flatMap(entry => {
    const entryPath = path.posix.join(directory, entry.name);
    if (!entry.isDirectory()) return [entryPath];
    if (GENERATED_DIRECTORY_PATTERN.test(entry.name)) return [];
    return listSourceFiles(entryPath);
  });
}

/** The paths, relative to apps/mobile, that match `pattern`. Leaves out build output. */
export function listProjectFiles(pattern: RegExp): string[] {
  return listSourceFiles(".").filter(filePath => pattern.test(filePath));
}
