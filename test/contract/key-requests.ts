import {
  clientPath,
  type JsonObject,
  type KeysQueryResponse
} from "../homeserver";
import { createCrossSigningKey, createDeviceKey } from "./signing-key";
import type { TestClient } from "./test-client";

export async function uploadDeviceKey(client: TestClient) {
  const key = createDeviceKey(client);
  await client.api.post(clientPath`/keys/upload`, {
    device_keys: key.signJson(key.json)
  });
  return key;
}

export async function uploadIdentity(client: TestClient, auth?: JsonObject) {
  const masterKey = createCrossSigningKey(client, "master");
  const selfSigningKey = createCrossSigningKey(client, "self_signing");
  const userSigningKey = createCrossSigningKey(client, "user_signing");
  const requestBody = {
    master_key: masterKey.json,
    self_signing_key: masterKey.signJson(selfSigningKey.json),
    user_signing_key: masterKey.signJson(userSigningKey.json)
  };
  await client.api.post(clientPath`/keys/device_signing/upload`, {
    ...requestBody,
    auth
  });
  return { masterKey, selfSigningKey, userSigningKey, requestBody };
}

export function queryKeys(
  viewer: TestClient,
  userId: string
): Promise<KeysQueryResponse> {
  return viewer.api.post(clientPath`/keys/query`, {
    device_keys: { [userId]: [] }
  });
}
