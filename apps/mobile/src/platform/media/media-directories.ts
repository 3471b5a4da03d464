import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath
} from "@dr.pogodin/react-native-fs";
import type { MediaDirectory } from "@sheaf/core/media";
import { MEDIA_DIRECTORY } from "../file-system";

export const MEDIA_DIRECTORIES: Record<MediaDirectory, string> = {
  cache: `${MEDIA_DIRECTORY}/cache`,
  transfers: `${MEDIA_DIRECTORY}/transfers`,
  exports: `${MEDIA_DIRECTORY}/exports`,
  outbox: `${DocumentDirectoryPath}/outbox`
};

/** iOS copies a file here when the user chooses "Open in Sheaf". */
export const IOS_INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;

/** Where pickers, encoders and iOS put their copies. */
export const TEMPORARY_DIRECTORIES = [
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  IOS_INBOX_DIRECTORY
];

/** react-native-fs takes a `content://` URI as it is, but does not decode a `file://` URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith("file://")
    ? decodeURIComponent(uri.slice("file://".length))
    : uri;
}

/** On iOS `/var` is a link to `/private/var`, and both forms occur. */
const normalizePath = (path: string) =>
  path.replace(/^\/private(?=\/)|\/$/g, "");

export function isInDirectory(uri: string, directory: string): boolean {
  const path = normalizePath(convertUriToPath(uri));
  return (
    path.startsWith(`${normalizePath(directory)}/`) &&
    !path.split("/").includes("..")
  );
}
