import {
  deleteDevice,
  fetchAccountManagementUrl,
  fetchDeviceList,
  hasErrorCode,
  putDeviceName
} from "../../matrix";
import type { CryptoDependencies } from "../dependencies";
import { announceSecurityChange } from "../own-device";
import {
  InteractiveAuthError,
  sendWithInteractiveAuth
} from "./interactive-auth";

export interface AccountDevice {
  deviceId: string;
  /** The device ID if the device has no name. */
  name: string;
  lastSeenTs: number | null;
  isCurrent: boolean;
  /** `verified` means signed by the user's identity. `noEncryption` devices have published no keys. */
  trust: "verified" | "unverified" | "noEncryption";
}

export interface DeviceService {
  /** This device first, then the most recently seen. */
  fetchDevices(): Promise<AccountDevice[]>;
  renameDevice(deviceId: string, name: string): Promise<void>;
  /** Signs another device out. Rejects with `InteractiveAuthError`. */
  signOutDevice(deviceId: string, password?: string): Promise<void>;
}

function compareDevices(first: AccountDevice, second: AccountDevice): number {
  return (
    Number(second.isCurrent) - Number(first.isCurrent) ||
    (second.lastSeenTs ?? 0) - (first.lastSeenTs ?? 0)
  );
}

export function createDeviceService(
  dependencies: CryptoDependencies
): DeviceService {
  const { engine, keyExchange, client, store, openAuthSession } = dependencies;

  async function fetchTrustByDeviceId() {
    await keyExchange.queryOwnKeys();
    const devices = await engine.runOperation(({ machine }) =>
      machine.getUserDevices(machine.userId)
    );
    return new Map<string, AccountDevice["trust"]>(
      devices
        .devices()
        .map(device => [
          device.deviceId.toString(),
          device.isCrossSignedByOwner() ? "verified" : "unverified"
        ])
    );
  }

  async function signOutOnAccountPage(deviceId: string) {
    const url = new URL(await fetchAccountManagementUrl(client));
    url.searchParams.set("action", "org.matrix.device_delete");
    url.searchParams.set("device_id", deviceId);
    await openAuthSession(url.href);
    const devices = await fetchDeviceList(client);
    if (devices.some(device => device.device_id === deviceId))
      throw new InteractiveAuthError("notConfirmed");
  }

  return {
    async fetchDevices() {
      const [devices, trustByDeviceId] = await Promise.all([
        fetchDeviceList(client),
        fetchTrustByDeviceId()
      ]);
      return devices
        .map(device => ({
          deviceId: device.device_id,
          name: device.display_name || device.device_id,
          lastSeenTs: device.last_seen_ts ?? null,
          isCurrent: device.device_id === dependencies.deviceId,
          trust: trustByDeviceId.get(device.device_id) ?? "noEncryption"
        }))
        .sort(compareDevices);
    },

    async renameDevice(deviceId, name) {
      await putDeviceName(client, deviceId, name.trim());
      await announceSecurityChange(store);
    },

    async signOutDevice(deviceId, password) {
      try {
        await sendWithInteractiveAuth(
          auth => deleteDevice(client, deviceId, auth),
          password,
          dependencies
        );
      } catch (error) {
        // A homeserver that delegates authentication does not serve the endpoint.
        if (!hasErrorCode(error, "M_UNRECOGNIZED")) throw error;
        await signOutOnAccountPage(deviceId);
      }
      await announceSecurityChange(store);
    }
  };
}
