export type DownloadFailure = "cancelled" | "tooLarge" | "hashMismatch";

export class DownloadError extends Error {
  override name = "DownloadError";
  readonly reason: DownloadFailure;

  constructor(reason: DownloadFailure, mxcUrl: string) {
    super(`Cannot download mxcUrl ${mxcUrl}: ${reason}`);
    this.reason = reason;
  }
}

/** Null for any other error, such as a lost connection. */
export function getDownloadFailure(error: unknown): DownloadFailure | null {
  return error instanceof DownloadError ? error.reason : null;
}
