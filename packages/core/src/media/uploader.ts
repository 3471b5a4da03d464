import {
  InvalidResponseError,
  isJsonObject,
  MatrixError,
  readString,
  type JsonObject
} from "../matrix";
import type { TransferDependencies } from "./downloader";
import { encryptFile } from "./file-cipher";
import { getFileUri, runWithTransferFile } from "./media-files";
import { MXC_URL_PATTERN } from "./media-sources";
import { BINARY_MIME_TYPE, getExtension } from "./mime-types";
import type { MediaPath, MediaSource, RemoteSource } from "./types";

/** What an HTTP header can carry. A forwarded attachment's type comes from the network. */
const HEADER_VALUE_PATTERN = /^[ -~]+$/;

export interface Upload {
  source: MediaSource;
  mimeType: string;
  /** Omitted for a thumbnail. */
  fileName?: string;
  isEncrypted: boolean;
  signal: AbortSignal;
}

function parseResponseBody(body: string): JsonObject {
  try {
    const value: unknown = JSON.parse(body);
    return isJsonObject(value) ? value : {};
  } catch (error) {
    // A reverse proxy answers in HTML.
    if (error instanceof SyntaxError) return {};
    throw error;
  }
}

/** Returns the `mxc://` URL. Ciphertext is posted without its name and type. */
async function postFile(
  { client, mediaStore, progress }: TransferDependencies,
  { source, mimeType, fileName, isEncrypted, signal }: Upload,
  path: MediaPath
): Promise<string> {
  const query =
    fileName && !isEncrypted ? `?filename=${encodeURIComponent(fileName)}` : "";
  const disclosesType = !isEncrypted && HEADER_VALUE_PATTERN.test(mimeType);
  const { url, headers } = client.authorizePath(
    `/_matrix/media/v3/upload${query}`
  );
  const response = await mediaStore.uploadFile({
    url,
    headers: {
      ...headers,
      "Content-Type": disclosesType ? mimeType : BINARY_MIME_TYPE
    },
    path,
    signal,
    onProgress: (sentBytes, totalBytes) =>
      progress.reportBytes(source, sentBytes, totalBytes)
  });

  const body = parseResponseBody(response.body);
  if (response.status !== 200)
    throw new MatrixError(
      response.status,
      body,
      Number(body.retry_after_ms) || null
    );
  const mxcUrl = readString(body, "content_uri") ?? "";
  if (!MXC_URL_PATTERN.test(mxcUrl))
    throw new InvalidResponseError(
      "The upload response has no valid content_uri"
    );
  return mxcUrl;
}

async function postContent(
  dependencies: TransferDependencies,
  upload: Upload,
  input: MediaPath
): Promise<Pick<RemoteSource, "mxcUrl" | "encryption">> {
  if (!upload.isEncrypted)
    return {
      mxcUrl: await postFile(dependencies, upload, input),
      encryption: null
    };

  return runWithTransferFile(dependencies, async output => {
    const encryption = await encryptFile(dependencies, {
      input,
      output,
      signal: upload.signal
    });
    return { mxcUrl: await postFile(dependencies, upload, output), encryption };
  });
}

/** Uploads a file that is on the device, and caches it so that the sender never downloads it. */
export async function uploadStoredFile(
  dependencies: TransferDependencies,
  upload: Upload
): Promise<RemoteSource> {
  const { mediaStore, cache, progress } = dependencies;
  const input = cache.getPath(upload.source);
  try {
    const uploadedSource: RemoteSource = {
      ...(await postContent(dependencies, upload, input)),
      location: "remote",
      extension: getExtension(upload.mimeType, upload.fileName)
    };
    await runWithTransferFile(dependencies, async copy => {
      await mediaStore.copyFile(await getFileUri(mediaStore, input), copy);
      await cache.addFile(uploadedSource, copy, upload.signal);
    });
    return uploadedSource;
  } finally {
    progress.endTransfer(upload.source);
  }
}
