import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { runTool } from "../../../scripts/run-tool";
import { createTemporaryDirectory } from "../../crypto/temporary-directory";

const directory = createTemporaryDirectory();

/** Returns the output file. `options` has no quoted arguments. Any decoding or checksum error throws. */
export function runFfmpeg(options: string): Buffer {
  runTool(
    "ffmpeg",
    `-y -v error -xerror -err_detect crccheck+explode ${options} output`.split(
      " "
    ),
    directory
  );
  return readFileSync(path.join(directory, "output"));
}

export function convertAudio(input: Uint8Array, outputOptions: string): Buffer {
  writeFileSync(path.join(directory, "input"), input);
  return runFfmpeg(`-i input ${outputOptions}`);
}
