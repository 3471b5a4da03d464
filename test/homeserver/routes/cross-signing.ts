import { Router } from "express";
import { isDeepStrictEqual } from "node:util";
import { authenticateRequest } from "../authentication";
import { requireInteractiveAuth } from "../interactive-auth";
import { storeSignatures } from "../keys/signatures";
import {
  createUserMapSchema,
  crossSigningKeysSchema,
  signedKeySchema
} from "../schemas";
import type { Store } from "../store";
import type { JsonObject } from "../types";

const signatureUploadSchema = createUserMapSchema(signedKeySchema);

const unknownKeyFailure = {
  status: 404,
  errcode: "M_NOT_FOUND",
  message: "Unknown device"
};

export function createCrossSigningRoutes(store: Store): Router {
  const router = Router();

  router.post("/keys/device_signing/upload", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const keys = {
      ...user.crossSigningKeys,
      ...crossSigningKeysSchema.parse(request.body)
    };
    if (!isDeepStrictEqual(keys, user.crossSigningKeys)) {
      if (user.crossSigningKeys.master_key)
        requireInteractiveAuth(store, user, request.body);
      user.crossSigningKeys = keys;
      store.users.markDeviceListChanged(user);
    }
    response.json({});
  });

  router.post("/keys/signatures/upload", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const failures: Record<string, JsonObject> = {};
    for (const [userId, keysByTarget] of Object.entries(
      signatureUploadSchema.parse(request.body)
    )) {
      for (const [targetId, signedKey] of Object.entries(keysByTarget)) {
        const isStored = storeSignatures(store, user, targetId, signedKey);
        if (!isStored)
          failures[userId] = {
            ...failures[userId],
            [targetId]: unknownKeyFailure
          };
      }
    }
    response.json({ failures });
  });

  return router;
}
