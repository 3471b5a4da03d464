import { spawnSync } from "node:child_process";

/** Returns the standard output. Throws if `command` is not installed or exits with an error. */
export function runTool(
  command: string,
  args: readonly string[],
  workingDirectory?: string
): string {
  const result = spawnSync(command, args, {
    cwd: workingDirectory,
    encoding: "utf8"
  });
  if (result.error) {
    throw new Error(
      `Cannot run "${command}", which must be installed and on the PATH: ${result.error.message}`
    );
  }
  if (result.status !== 0) {
    throw new Error(
      `${command} exited with ${result.status ?? result.signal}:\n${result.stdout}${result.stderr}`
    );
  }
  return result.stdout;
}
