import { readFileSync } from "node:fs";
import path from "node:path";

export function readRecording(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, fileName));
}
