import { Router } from "express";
import { NotFoundError } from "../errors";
import type { Store } from "../store";

export function createDiscoveryRoutes({ settings }: Store): Router {
  const router = Router();

  router.get("/.well-known/matrix/client", (request, response) => {
    if (!settings.servesWellKnown)
      throw new NotFoundError(".well-known not available");
    response.json({ "m.homeserver": { base_url: `http://${request.host}/` } });
  });

  router.get("/_matrix/client/versions", (_request, response) => {
    response.json({ versions: settings.versions, unstable_features: {} });
  });

  return router;
}
