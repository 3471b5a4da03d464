import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  touch,
  write
} from "@dr.pogodin/react-native-fs";
import type { FileTransfer, MediaPath, MediaStore } from "@sheaf/core/media";
import { File } from "expo-file-system";
import { Buffer } from "react-native-quick-crypto";
import { deletePath } from "../file-system";
import {
  convertUriToPath,
  isInDirectory,
  MEDIA_DIRECTORIES,
  TEMPORARY_DIRECTORIES
} from "./media-directories";

export function getFilePath({ directory, name }: MediaPath): string {
  return `${MEDIA_DIRECTORIES[directory]}/${name}`;
}

const getFileUri = (path: MediaPath) => `file://${getFilePath(path)}`;

/** The system can delete cache directories at any time. */
export function createParentDirectory({ directory }: MediaPath): Promise<void> {
  return mkdir(MEDIA_DIRECTORIES[directory]);
}

/**
 * expo-file-system sets headers per request, so OkHttp and URLSession drop the
 * Authorization header on a redirect to another host. react-native-fs sets them
 * on the whole URL session, which sends them to every host.
 */
function getTaskOptions({ headers, signal }: FileTransfer) {
  // A background session would write the access token to disk.
  return { headers, signal, sessionType: "foreground" } as const;
}

async function emptySystemDirectory(directory: string): Promise<void> {
  if (!(await exists(directory))) return;
  const entries = await readDir(directory);
  // The system may protect entries of its own, which must not block a sign-out.
  await Promise.allSettled(
    entries.map(({ name }) => deletePath(`${directory}/${name}`))
  );
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () =>
      reject(new Error("The download's signal was aborted"))
    );
  });
}

export const mediaStore: MediaStore = {
  async findFile(path) {
    if (!(await exists(getFilePath(path)))) return null;
    await touch(getFilePath(path), new Date());
    return getFileUri(path);
  },

  getFileSize: async path => (await stat(getFilePath(path))).size,

  async listFiles(directory) {
    const directoryPath = MEDIA_DIRECTORIES[directory];
    if (!(await exists(directoryPath))) return [];
    const entries = await readDir(directoryPath);
    return entries.map(({ name, size, mtime }) => ({
      name,
      sizeBytes: size,
      lastUsedTs: mtime?.getTime() ?? 0
    }));
  },

  async readBytes(path, offset, byteCount) {
    const base64 = await read(getFilePath(path), byteCount, offset, "base64");
    return new Uint8Array(Buffer.from(base64, "base64"));
  },

  async writeBytes(path, offset, bytes) {
    await createParentDirectory(path);
    await write(
      getFilePath(path),
      Buffer.from(bytes).toString("base64"),
      offset,
      "base64"
    );
  },

  async copyFile(sourceUri, destination) {
    await createParentDirectory(destination);
    await copyFile(convertUriToPath(sourceUri), getFilePath(destination));
  },

  async moveFile(source, destination) {
    await createParentDirectory(destination);
    await moveFile(getFilePath(source), getFilePath(destination));
  },

  async downloadFile(transfer) {
    const { url, path, signal, onProgress } = transfer;
    await createParentDirectory(path);
    const task = File.createDownloadTask(url, new File(getFileUri(path)), {
      ...getTaskOptions(transfer),
      onProgress: event => onProgress(event.bytesWritten, event.totalBytes)
    });
    // On Android, a task that is cancelled between two reads of the response never settles.
    await Promise.race([rejectOnAbort(signal), task.downloadAsync()]);
  },

  uploadFile(transfer) {
    const { url, path, onProgress } = transfer;
    return new File(getFileUri(path)).upload(url, {
      ...getTaskOptions(transfer),
      onProgress: event => onProgress(event.bytesSent, event.totalBytes)
    });
  },

  deleteFile: path => deletePath(getFilePath(path)),

  async deleteTemporaryFile(uri) {
    if (TEMPORARY_DIRECTORIES.some(directory => isInDirectory(uri, directory)))
      await deletePath(convertUriToPath(uri));
  },

  deleteDirectory: directory => deletePath(MEDIA_DIRECTORIES[directory]),

  async deleteAllFiles() {
    for (const directory of Object.values(MEDIA_DIRECTORIES))
      await deletePath(directory);
    // A picker's or encoder's copy stays behind if the process dies while it is in use.
    for (const directory of TEMPORARY_DIRECTORIES)
      await emptySystemDirectory(directory);
  }
};
