import {
  appendFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat
} from "@dr.pogodin/react-native-fs";
import { createTaskQueue, type LogEntry } from "@sheaf/core/runtime";
import { deletePath, LOG_DIRECTORY } from "./file-system";

const CURRENT_LOG_PATH = `${LOG_DIRECTORY}/current.log`;
const PREVIOUS_LOG_PATH = `${LOG_DIRECTORY}/previous.log`;

async function appendLine(line: string, maxFileBytes: number) {
  await mkdir(LOG_DIRECTORY);
  await appendFile(CURRENT_LOG_PATH, `${line}\n`);
  const { size } = await stat(CURRENT_LOG_PATH);
  if (size < maxFileBytes) return;
  await deletePath(PREVIOUS_LOG_PATH);
  await moveFile(CURRENT_LOG_PATH, PREVIOUS_LOG_PATH);
}

export async function readLogLines(): Promise<string[]> {
  const texts = await Promise.all(
    [PREVIOUS_LOG_PATH, CURRENT_LOG_PATH].map(async path =>
      (await exists(path)) ? readFile(path, "utf8") : ""
    )
  );
  return texts.flatMap(text => text.split("\n")).filter(line => line !== "");
}

/**
 * Appends JSON lines to current.log, which replaces previous.log on reaching
 * `maxFileBytes`. The sink never rejects: the next line that is written counts
 * the failed ones in `failedWriteCount`.
 */
export function createLogSink(maxFileBytes: number) {
  const enqueueWrite = createTaskQueue();
  let failedWriteCount = 0;

  return (entry: LogEntry): Promise<void> =>
    enqueueWrite(async () => {
      const record =
        failedWriteCount > 0 ? { ...entry, failedWriteCount } : entry;
      try {
        await appendLine(JSON.stringify(record), maxFileBytes);
        failedWriteCount = 0;
      } catch {
        failedWriteCount += 1;
      }
    });
}
