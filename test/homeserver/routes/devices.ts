import { Router } from "express";
import { z } from "zod";
import { authenticateRequest } from "../authentication";
import { NotFoundError } from "../errors";
import { requireInteractiveAuth } from "../interactive-auth";
import type { Store } from "../store";
import type { Device } from "../store/device";
import type { User } from "../store/users";

const renameSchema = z.object({ display_name: z.string() });
const deletionSchema = z.object({ devices: z.array(z.string()) });

function getDevice(user: User, deviceId: string): Device {
  const device = user.devices.get(deviceId);
  if (!device) throw new NotFoundError(`Unknown device ${deviceId}`);
  return device;
}

function serializeDevice({ userId }: User, device: Device) {
  return {
    user_id: userId,
    device_id: device.deviceId,
    display_name: device.displayName ?? null,
    last_seen_ts: device.lastSeenAt,
    last_seen_ip: "127.0.0.1"
  };
}

export function createDeviceRoutes(store: Store): Router {
  const router = Router();

  router.get("/devices", (request, response) => {
    const { user } = authenticateRequest(store, request);
    response.json({
      devices: [...user.devices.values()].map(device =>
        serializeDevice(user, device)
      )
    });
  });

  router.get("/devices/:deviceId", (request, response) => {
    const { user } = authenticateRequest(store, request);
    response.json(
      serializeDevice(user, getDevice(user, request.params.deviceId))
    );
  });

  router.put("/devices/:deviceId", (request, response) => {
    const { user } = authenticateRequest(store, request);
    getDevice(user, request.params.deviceId).displayName = renameSchema.parse(
      request.body
    ).display_name;
    store.users.markDeviceListChanged(user);
    response.json({});
  });

  router.delete("/devices/:deviceId", (request, response) => {
    const { user } = authenticateRequest(store, request);
    requireInteractiveAuth(store, user, request.body);
    store.users.deleteDevice(user, request.params.deviceId);
    response.json({});
  });

  router.post("/delete_devices", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const { devices: deviceIds } = deletionSchema.parse(request.body);
    requireInteractiveAuth(store, user, request.body);
    deviceIds.forEach(deviceId => store.users.deleteDevice(user, deviceId));
    response.json({});
  });

  return router;
}
