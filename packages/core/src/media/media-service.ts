import type { MatrixClient } from "../matrix";
import type { MediaService, MediaStore } from "./types";

/** The largest cropped thumbnail that Synapse generates by default is too small for a dense screen. */
const AVATAR_QUERY = "width=320&height=240&method=scale";

const MXC_URL_PATTERN =
  /^mxc:\/\/([A-Za-z0-9[][A-Za-z0-9.:\]-]*)\/([A-Za-z0-9_-]+)$/;

interface MediaDependencies {
  client: MatrixClient;
  mediaStore: MediaStore;
  signal: AbortSignal;
}

export function createMediaService({
  client,
  mediaStore,
  signal
}: MediaDependencies): MediaService {
  return {
    async loadAvatar(mxcUrl) {
      const [, serverName, mediaId] = MXC_URL_PATTERN.exec(mxcUrl) ?? [];
      if (!serverName || !mediaId)
        throw new Error(`mxcUrl is not a valid mxc:// URL: ${mxcUrl}`);

      const fileName = `avatar+${serverName.replace(/[:[\]]/g, "_")}+${mediaId}`;
      const cachedUri = await mediaStore.findFile(fileName);
      if (cachedUri) return cachedUri;

      const path = `/_matrix/client/v1/media/thumbnail/${encodeURIComponent(serverName)}/${mediaId}?${AVATAR_QUERY}`;
      const uri = await mediaStore.downloadFile({
        ...client.authorizePath(path),
        fileName
      });
      // A download that outlasts sign-out must not leave its file behind.
      if (signal.aborted) await mediaStore.deleteAllFiles();
      return uri;
    }
  };
}
