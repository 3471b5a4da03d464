import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

const runCommand = promisify(execFile);

const sourceDirectory = path.join(__dirname, "bridge");

export const BRIDGE_EXECUTABLE_PATH = path.resolve(
  __dirname,
  "../../../build/mautrix/bridge"
);

async function assertGoInstalled(): Promise<void> {
  try {
    await runCommand("go", ["version"]);
  } catch (cause) {
    throw new Error(
      "Go is not on PATH. The mautrix bridge fixture needs Go 1.26 or later and a C compiler.",
      { cause }
    );
  }
}

/** Compiles the fixture. Go's build cache skips the work while the source is unchanged. */
export async function buildBridge(): Promise<void> {
  await assertGoInstalled();
  // The goolm tag replaces libolm with its pure Go implementation.
  const buildCommand = [
    "go",
    "build",
    "-tags",
    "goolm",
    "-o",
    BRIDGE_EXECUTABLE_PATH
  ];
  await runCommand("nice", ["-n", "15", ...buildCommand], {
    cwd: sourceDirectory,
    // The SQLite driver needs cgo, which Go disables silently when it finds no C compiler.
    env: { ...process.env, CGO_ENABLED: "1" }
  });
}
