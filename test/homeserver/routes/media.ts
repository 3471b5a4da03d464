import { Router, type RequestHandler } from "express";
import { buffer } from "node:stream/consumers";
import { authenticateRequest } from "../authentication";
import { MatrixError, NotFoundError } from "../errors";
import { createOpaqueId } from "../identifiers";
import type { Store } from "../store";

const MEDIA_PATH = "/_matrix/client/v1/media";

export function createMediaRoutes(store: Store): Router {
  const router = Router();
  const filesByUri = new Map<string, { bytes: Buffer; contentType: string }>();

  router.post("/_matrix/media/v3/upload", async (request, response) => {
    authenticateRequest(store, request);
    const bytes = await buffer(request);
    if (bytes.length > store.settings.maxUploadBytes) {
      throw new MatrixError(
        413,
        "M_TOO_LARGE",
        "Upload request body is too large"
      );
    }
    const contentUri = `mxc://${store.serverName}/${createOpaqueId()}`;
    filesByUri.set(contentUri, {
      bytes,
      contentType: request.get("content-type") ?? "application/octet-stream"
    });
    response.json({ content_uri: contentUri });
  });

  const handleDownload: RequestHandler<{
    serverName: string;
    mediaId: string;
  }> = (request, response) => {
    authenticateRequest(store, request);
    const { serverName, mediaId } = request.params;
    const file = filesByUri.get(`mxc://${serverName}/${mediaId}`);
    if (!file) throw new NotFoundError("Not found");
    response.setHeader("Content-Type", file.contentType).send(file.bytes);
  };
  router.get(
    `${MEDIA_PATH}/download/:serverName/:mediaId{/:fileName}`,
    handleDownload
  );
  // A thumbnail may be larger than requested, so the original serves as one.
  router.get(`${MEDIA_PATH}/thumbnail/:serverName/:mediaId`, handleDownload);

  router.get(`${MEDIA_PATH}/config`, (request, response) => {
    authenticateRequest(store, request);
    response.json({ "m.upload.size": store.settings.maxUploadBytes });
  });

  router.get(
    ["/_matrix/media/v3/download/*path", "/_matrix/media/v3/thumbnail/*path"],
    () => {
      throw new NotFoundError("Not found");
    }
  );

  return router;
}
