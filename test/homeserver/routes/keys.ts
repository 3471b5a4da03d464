import { Router } from "express";
import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import { authenticateRequest } from "../authentication";
import { MatrixError } from "../errors";
import { queryKeys } from "../keys/query-keys";
import {
  createUserMapSchema,
  jsonObjectSchema,
  signedKeySchema
} from "../schemas";
import type { Store } from "../store";
import type { JsonObject } from "../types";

const uploadSchema = z.object({
  device_keys: signedKeySchema.nullish(),
  one_time_keys: jsonObjectSchema.default({}),
  fallback_keys: jsonObjectSchema.default({})
});

const querySchema = z.object({
  device_keys: z.record(z.string(), z.array(z.string()))
});
const claimSchema = z.object({
  one_time_keys: createUserMapSchema(z.string())
});

export function createKeyRoutes(store: Store): Router {
  const router = Router();

  router.post("/keys/upload", (request, response) => {
    const { user, device } = authenticateRequest(store, request);
    if (!device)
      throw new MatrixError(
        400,
        "M_UNKNOWN",
        "Uploading keys requires a device"
      );
    const { device_keys: identityKeys, ...body } = uploadSchema.parse(
      request.body
    );

    if (identityKeys && !isDeepStrictEqual(identityKeys, device.identityKeys)) {
      if (
        identityKeys.user_id !== user.userId ||
        identityKeys.device_id !== device.deviceId
      ) {
        throw new MatrixError(
          400,
          "M_BAD_JSON",
          "user_id and device_id in device_keys must be those of the access token"
        );
      }
      device.identityKeys = identityKeys;
      store.users.markDeviceListChanged(user);
    }
    device.addOneTimeKeys(body.one_time_keys);
    device.setFallbackKeys(body.fallback_keys);
    response.json({ one_time_key_counts: device.countOneTimeKeys() });
  });

  router.post("/keys/query", (request, response) => {
    const { user } = authenticateRequest(store, request);
    response.json(
      queryKeys(store, user, querySchema.parse(request.body).device_keys)
    );
  });

  router.post("/keys/claim", (request, response) => {
    authenticateRequest(store, request);
    const claimedKeys: Record<string, JsonObject> = {};
    for (const [userId, algorithmsByDevice] of Object.entries(
      claimSchema.parse(request.body).one_time_keys
    )) {
      for (const [deviceId, algorithm] of Object.entries(algorithmsByDevice)) {
        const key = store.users
          .find(userId)
          ?.devices.get(deviceId)
          ?.claimKey(algorithm);
        if (key)
          claimedKeys[userId] = { ...claimedKeys[userId], [deviceId]: key };
      }
    }
    response.json({ one_time_keys: claimedKeys, failures: {} });
  });

  return router;
}
