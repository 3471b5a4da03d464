import type { MatrixClient } from "../matrix";
import { DownloadError, type DownloadFailure } from "./errors";
import { decryptFile, type CipherDependencies } from "./file-cipher";
import type { MediaCache } from "./media-cache";
import { getFileUri, runWithTransferFile } from "./media-files";
import { getDownloadPath, getSourceId } from "./media-sources";
import type { TransferProgress } from "./transfer-progress";
import type { MediaPath, RemoteSource } from "./types";

export interface TransferDependencies extends CipherDependencies {
  client: MatrixClient;
  cache: MediaCache;
  progress: TransferProgress;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export interface Downloader {
  /** Concurrent calls for one source share a download, under the greatest `maxBytes`. */
  loadFile(source: RemoteSource, maxBytes: number): Promise<string>;
  cancelDownloads(isMatch: (source: RemoteSource) => boolean): void;
}

interface Download {
  source: RemoteSource;
  maxBytes: number;
  controller: AbortController;
  abortReason?: DownloadFailure;
}

function abortDownload(download: Download, reason: DownloadFailure): void {
  download.abortReason = reason;
  download.controller.abort();
}

export function createDownloader(
  dependencies: TransferDependencies
): Downloader {
  const {
    client,
    mediaStore,
    cache,
    progress,
    signal: sessionSignal
  } = dependencies;
  const runningDownloads = new Map<
    string,
    { download: Download; result: Promise<string> }
  >();

  async function fetchPlaintext(download: Download, path: MediaPath) {
    const { source } = download;
    const { signal } = download.controller;
    await mediaStore.downloadFile({
      ...client.authorizePath(getDownloadPath(source)),
      path,
      signal,
      onProgress(transferredBytes, totalBytes) {
        // The size in the event is the sender's claim, so the limit applies to the real one.
        if (Math.max(transferredBytes, totalBytes) > download.maxBytes)
          abortDownload(download, "tooLarge");
        else progress.reportBytes(source, transferredBytes, totalBytes);
      }
    });
    if (!source.encryption) return;

    const job = { input: path, output: path, signal };
    const { isAuthentic } = await decryptFile(
      dependencies,
      job,
      source.encryption
    );
    if (!isAuthentic) throw new DownloadError("hashMismatch", source.mxcUrl);
  }

  async function runDownload(download: Download) {
    const { source, controller } = download;
    const cachePath = cache.getPath(source);
    const cachedUri = await mediaStore.findFile(cachePath);
    if (cachedUri) return cachedUri;

    sessionSignal.throwIfAborted();
    await runWithTransferFile(dependencies, async path => {
      await fetchPlaintext(download, path);
      await cache.addFile(source, path, controller.signal);
    }).catch((error: unknown) => {
      throw download.abortReason
        ? new DownloadError(download.abortReason, source.mxcUrl)
        : error;
    });
    return getFileUri(mediaStore, cachePath);
  }

  function startDownload(source: RemoteSource, maxBytes: number) {
    const download = { source, maxBytes, controller: new AbortController() };
    const result = runDownload(download).finally(() => {
      runningDownloads.delete(getSourceId(source));
      progress.endTransfer(source);
    });
    runningDownloads.set(getSourceId(source), { download, result });
    return result;
  }

  function cancelDownloads(isMatch: (source: RemoteSource) => boolean) {
    for (const { download } of runningDownloads.values()) {
      if (isMatch(download.source)) abortDownload(download, "cancelled");
    }
  }

  sessionSignal.addEventListener("abort", () => cancelDownloads(() => true));

  return {
    cancelDownloads,
    loadFile(source, maxBytes) {
      const running = runningDownloads.get(getSourceId(source));
      if (!running) return startDownload(source, maxBytes);
      running.download.maxBytes = Math.max(running.download.maxBytes, maxBytes);
      return running.result;
    }
  };
}
