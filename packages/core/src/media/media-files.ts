import type { MediaDirectory, MediaPath, MediaStore } from "./types";

const RANDOM_NAME_BYTES = 16;

export interface FileDependencies {
  mediaStore: MediaStore;
  createRandomHex: (byteCount: number) => string;
}

export function createRandomPath(
  { createRandomHex }: FileDependencies,
  directory: MediaDirectory,
  extension: string
): MediaPath {
  return {
    directory,
    name: `${createRandomHex(RANDOM_NAME_BYTES)}.${extension}`
  };
}

/** Rejects if the file does not exist. */
export async function getFileUri(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<string> {
  const uri = await mediaStore.findFile(path);
  if (!uri)
    throw new Error(`The file ${path.directory}/${path.name} does not exist`);
  return uri;
}

/** Runs `task` with an unused path, and deletes the file if `task` leaves it there. */
export async function runWithTransferFile<Result>(
  dependencies: FileDependencies,
  task: (path: MediaPath) => Promise<Result>
): Promise<Result> {
  const path = createRandomPath(dependencies, "transfers", "tmp");
  try {
    return await task(path);
  } finally {
    await dependencies.mediaStore.deleteFile(path);
  }
}

/** Deletes every copy of media that the homeserver has. Queued attachments stay. */
export async function deleteDownloadedMedia(
  mediaStore: MediaStore
): Promise<void> {
  await mediaStore.deleteDirectory("cache");
  await mediaStore.deleteDirectory("exports");
}
