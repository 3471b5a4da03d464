import type { SignedKey } from "../schemas";
import type { Store } from "../store";
import type { User } from "../store/users";
import type { JsonObject } from "../types";
import { attachSignatures } from "./signatures";

type KeysById = Record<string, SignedKey | undefined>;

export interface KeysQueryResponse {
  device_keys: Record<string, KeysById>;
  master_keys: KeysById;
  self_signing_keys: KeysById;
  user_signing_keys: KeysById;
  failures: JsonObject;
}

/** An empty `deviceIds` selects every device that has uploaded keys. */
function queryDeviceKeys(
  owner: User,
  viewer: User,
  deviceIds: string[]
): KeysById {
  const keysByDevice: KeysById = {};
  for (const {
    deviceId,
    displayName,
    identityKeys
  } of owner.devices.values()) {
    if (
      !identityKeys ||
      (deviceIds.length > 0 && !deviceIds.includes(deviceId))
    )
      continue;
    keysByDevice[deviceId] = {
      ...attachSignatures(identityKeys, { owner, viewer }),
      unsigned: { device_display_name: displayName }
    };
  }
  return keysByDevice;
}

export function queryKeys(
  store: Store,
  viewer: User,
  deviceIdsByUser: Record<string, string[]>
): KeysQueryResponse {
  const result: KeysQueryResponse = {
    device_keys: {},
    master_keys: {},
    self_signing_keys: {},
    user_signing_keys: {},
    failures: {}
  };
  for (const [userId, deviceIds] of Object.entries(deviceIdsByUser)) {
    const owner = store.users.find(userId);
    result.device_keys[userId] = owner
      ? queryDeviceKeys(owner, viewer, deviceIds)
      : {};
    if (!owner) continue;

    const keys = owner.crossSigningKeys;
    result.master_keys[userId] =
      keys.master_key && attachSignatures(keys.master_key, { owner, viewer });
    result.self_signing_keys[userId] = keys.self_signing_key;
    if (owner === viewer)
      result.user_signing_keys[userId] = keys.user_signing_key;
  }
  return result;
}
