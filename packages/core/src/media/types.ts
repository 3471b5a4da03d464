export interface MediaDownload {
  url: string;
  /** Holds the access token, so it must not follow a redirect to another host. */
  headers: Record<string, string>;
  /** Contains no path separator. */
  fileName: string;
}

/** The device's cache of downloaded media. */
export interface MediaStore {
  /** The local URI of a completely downloaded file, or null. */
  findFile(fileName: string): Promise<string | null>;
  /** Returns the local URI. Rejects, leaving no file, unless the status is 200. */
  downloadFile(download: MediaDownload): Promise<string>;
  deleteAllFiles(): Promise<void>;
}

export interface MediaService {
  /** The local URI of the avatar at `mxcUrl`, downloaded on first use. */
  loadAvatar(mxcUrl: string): Promise<string>;
}
