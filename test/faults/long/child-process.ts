import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { buildSync } from "esbuild";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
/** Ends a child process that hangs. */
const TIMEOUT_MS = 240_000;

/** Returns the path of the bundle, which starts several times faster than its sources under tsx. */
export function bundleScript(entryPath: string): string {
  const outfile = path.join(
    ROOT_DIRECTORY,
    "build/faults",
    `${path.parse(entryPath).name}.cjs`
  );
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: "node",
    // The audio fakes read their recordings relative to `__dirname`.
    define: {
      __dirname: JSON.stringify(path.join(ROOT_DIRECTORY, "dev/demo/voice"))
    },
    external: [
      "@photostructure/sqlite",
      "sqlite-vec",
      "@matrix-org/matrix-sdk-crypto-wasm"
    ]
  });
  return outfile;
}

/** Resolves when the process has ended. After `TIMEOUT_MS`, `signal` is SIGTERM. */
export async function runNodeProcess(nodeArguments: string[]) {
  const child = spawn(process.execPath, nodeArguments, { timeout: TIMEOUT_MS });
  const [output, errorOutput] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, "exit")
  ]);
  return {
    output,
    errorOutput,
    exitCode: child.exitCode,
    signal: child.signalCode
  };
}
