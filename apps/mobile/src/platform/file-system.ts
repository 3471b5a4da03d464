import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink
} from "@dr.pogodin/react-native-fs";

export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;
export const LOG_DIRECTORY = `${DocumentDirectoryPath}/logs`;
export const MEDIA_DIRECTORY = `${CachesDirectoryPath}/media`;

/**
 * Covers the databases, the logs and MMKV's files on iOS, which never backs up
 * the caches directory. On Android the manifest disables backups.
 */
export function excludeDataFromBackup(): Promise<void> {
  return mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
