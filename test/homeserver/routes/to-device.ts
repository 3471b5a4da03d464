import { Router } from "express";
import { z } from "zod";
import { authenticateRequest, getTransactionKey } from "../authentication";
import { createUserMapSchema, jsonObjectSchema } from "../schemas";
import type { Store } from "../store";
import type { ToDeviceEvent } from "../types";

const ALL_DEVICES = "*";

const requestSchema = z.object({
  messages: createUserMapSchema(jsonObjectSchema)
});

/** An event for an unknown user or device is discarded. */
function deliverEvent(
  store: Store,
  { userId, deviceId }: { userId: string; deviceId: string },
  event: ToDeviceEvent
): void {
  for (const device of store.users.find(userId)?.devices.values() ?? []) {
    if (deviceId === ALL_DEVICES || deviceId === device.deviceId) {
      device.inbox.push({ event, position: store.stream.advance() });
    }
  }
}

export function createToDeviceRoutes(store: Store): Router {
  const router = Router();
  const transactionKeys = new Set<string>();

  router.put("/sendToDevice/:type/:txnId", (request, response) => {
    const requester = authenticateRequest(store, request);
    const { messages } = requestSchema.parse(request.body);
    const envelope = {
      type: request.params.type,
      sender: requester.user.userId
    };
    const transactionKey = getTransactionKey(requester, request);
    if (!transactionKeys.has(transactionKey)) {
      transactionKeys.add(transactionKey);
      for (const [userId, contentsByDevice] of Object.entries(messages)) {
        for (const [deviceId, content] of Object.entries(contentsByDevice)) {
          deliverEvent(store, { userId, deviceId }, { ...envelope, content });
        }
      }
    }
    response.json({});
  });

  return router;
}
