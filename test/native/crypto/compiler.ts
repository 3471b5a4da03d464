import { execFile } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

export const CPP_DIRECTORY = path.resolve(
  __dirname,
  "../../../apps/mobile/cpp"
);

export const CPP_FLAGS = ["-std=c++20", "-Wall", "-Wextra", "-Werror"];

export function listSourceFiles(
  directory: string,
  extension: ".c" | ".cpp"
): string[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.join(directory, fileName));
}

/** Returns the diagnostics. Both phone toolchains are Clang, which also compiles the generated code fastest. */
export async function runClang(compilerArguments: string[]): Promise<string> {
  try {
    const { stderr } = await promisify(execFile)("clang++", compilerArguments);
    return stderr;
  } catch (error) {
    if (!String(error).includes("ENOENT")) throw error;
    throw new Error("These tests need clang++ on PATH.", { cause: error });
  }
}
