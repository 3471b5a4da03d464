import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { createLenientArraySchema, type JsonObject } from "./events";

const deviceInfoSchema = z.object({
  device_id: z.string(),
  display_name: z.string().nullish(),
  last_seen_ts: z.number().nullish()
});

export type DeviceInfo = z.infer<typeof deviceInfoSchema>;

export async function fetchDeviceList(
  client: MatrixClient
): Promise<DeviceInfo[]> {
  const response = await client.sendRequest({
    method: "GET",
    path: buildClientPath`/devices`,
    schema: z.object({ devices: createLenientArraySchema(deviceInfoSchema) })
  });
  return response.devices;
}

export async function putDeviceName(
  client: MatrixClient,
  deviceId: string,
  name: string
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/devices/${deviceId}`,
    body: { display_name: name },
    schema: z.object({})
  });
}

/** Needs interactive authentication. */
export async function deleteDevice(
  client: MatrixClient,
  deviceId: string,
  auth?: JsonObject
): Promise<void> {
  await client.sendRequest({
    method: "DELETE",
    path: buildClientPath`/devices/${deviceId}`,
    body: { auth },
    schema: z.object({})
  });
}

/** Needs interactive authentication if it replaces existing keys. */
export async function postCrossSigningKeys(
  client: MatrixClient,
  keys: JsonObject,
  auth?: JsonObject
): Promise<void> {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/keys/device_signing/upload`,
    body: { ...keys, auth },
    schema: z.object({})
  });
}

/** The account page of a homeserver that delegates authentication through OAuth 2.0. */
export async function fetchAccountManagementUrl(
  client: MatrixClient
): Promise<string> {
  const response = await client.sendRequest({
    method: "GET",
    path: "/_matrix/client/v1/auth_metadata",
    schema: z.object({
      account_management_uri: z.url({ protocol: /^https?$/ })
    })
  });
  return response.account_management_uri;
}
