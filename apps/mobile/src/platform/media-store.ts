import {
  exists,
  mkdir,
  moveFile,
  writeFile
} from "@dr.pogodin/react-native-fs";
import type { MediaDownload, MediaStore } from "@sheaf/core/media";
import { createTaskQueue } from "@sheaf/core/runtime";
import axios from "axios";
import { Buffer, createHash } from "react-native-quick-crypto";
import { deletePath, MEDIA_DIRECTORY } from "./file-system";

const DOWNLOAD_TIMEOUT_MS = 60_000;
const TEMPORARY_PATH = `${MEDIA_DIRECTORY}/download.tmp`;

/** Unlike `fileName`, its hash has a fixed length and needs no escaping in a URI. */
function getFilePath(fileName: string): string {
  const hash = createHash("sha256").update(fileName).digest("hex");
  return `${MEDIA_DIRECTORY}/${hash}`;
}

/**
 * React Native's networking drops the Authorization header on a redirect to
 * another host. `downloadFile` of react-native-fs does not on iOS, where it
 * sets the headers on the whole URL session.
 */
async function fetchContent(
  { url, headers }: MediaDownload,
  signal: AbortSignal
): Promise<ArrayBuffer> {
  const response = await axios.get<ArrayBuffer>(url, {
    // A copy in Android's HTTP cache would outlast `deleteAllFiles`.
    headers: { ...headers, "Cache-Control": "no-store" },
    responseType: "arraybuffer",
    validateStatus: status => status === 200,
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal
  });
  return response.data;
}

async function writeFileAtomically(path: string, content: ArrayBuffer) {
  // Media is immutable, and on iOS `moveFile` rejects an existing destination.
  if (await exists(path)) return;
  // The system can delete cache directories at any time.
  await mkdir(MEDIA_DIRECTORY);
  try {
    const base64 = Buffer.from(content).toString("base64");
    await writeFile(TEMPORARY_PATH, base64, "base64");
    await moveFile(TEMPORARY_PATH, path);
  } finally {
    await deletePath(TEMPORARY_PATH);
  }
}

export function createMediaStore(): MediaStore {
  const enqueueWrite = createTaskQueue();
  let downloadController = new AbortController();

  return {
    async findFile(fileName) {
      const path = getFilePath(fileName);
      return (await exists(path)) ? `file://${path}` : null;
    },

    async downloadFile(download) {
      const path = getFilePath(download.fileName);
      const content = await fetchContent(download, downloadController.signal);
      await enqueueWrite(() => writeFileAtomically(path, content));
      return `file://${path}`;
    },

    deleteAllFiles() {
      // A download in flight would write its file after the deletion.
      downloadController.abort();
      downloadController = new AbortController();
      return enqueueWrite(() => deletePath(MEDIA_DIRECTORY));
    }
  };
}
