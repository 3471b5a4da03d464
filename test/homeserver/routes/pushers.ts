import { Router } from "express";
import { z } from "zod";
import { authenticateRequest } from "../authentication";
import type { Store } from "../store";

const pusherSchema = z.looseObject({
  app_id: z.string(),
  pushkey: z.string(),
  kind: z.literal("http").nullable(),
  append: z.boolean().optional(),
  data: z
    .looseObject({ url: z.string().endsWith("/_matrix/push/v1/notify") })
    .optional()
});

/** Stores pushers with their device, and sends them nothing. */
export function createPusherRoutes(store: Store): Router {
  const router = Router();

  router.get("/pushers", (request, response) => {
    const { user } = authenticateRequest(store, request);
    response.json({
      pushers: [...user.devices.values()].flatMap(device => [
        ...device.pushersByKey.values()
      ])
    });
  });

  router.post("/pushers/set", (request, response) => {
    const { user, device } = authenticateRequest(store, request);
    const { append, ...pusher } = pusherSchema.parse(request.body);
    const key = `${pusher.app_id} ${pusher.pushkey}`;
    for (const { pushersByKey } of user.devices.values())
      pushersByKey.delete(key);
    if (pusher.kind) device?.pushersByKey.set(key, pusher);
    response.json({});
  });

  return router;
}
