export interface DeviceAddress {
  userId: string;
  deviceId: string;
}

interface SignedKey {
  signatures: Record<string, Record<string, string>>;
}

type ByUserAndDevice<Value> = Record<string, Record<string, Value>>;

export interface ToDeviceEvent {
  type: string;
  sender: string;
  content: unknown;
}

function listEntries<Value>(map: ByUserAndDevice<Value>) {
  return Object.entries(map).flatMap(([userId, devices]) =>
    Object.entries(devices).map(([deviceId, value]) => ({
      userId,
      deviceId,
      value
    }))
  );
}

/**
 * The key and to-device endpoints of a homeserver as plain methods, for tests of
 * the SDK and its store that need no HTTP. Device IDs must be unique across users.
 */
export class KeyServer {
  private readonly deviceKeys: ByUserAndDevice<SignedKey> = {};
  private readonly masterKeys: Record<string, SignedKey> = {};
  private readonly selfSigningKeys: Record<string, SignedKey> = {};
  private readonly userSigningKeys: Record<string, SignedKey> = {};
  private readonly oneTimeKeys: Record<string, [string, unknown][]> = {};
  private readonly inboxes: Record<string, ToDeviceEvent[]> = {};

  uploadKeys(
    { userId, deviceId }: DeviceAddress,
    body: { device_keys?: SignedKey; one_time_keys?: object }
  ) {
    if (body.device_keys)
      (this.deviceKeys[userId] ??= {})[deviceId] = body.device_keys;
    const keys = (this.oneTimeKeys[deviceId] ??= []);
    keys.push(...Object.entries(body.one_time_keys ?? {}));
    return { one_time_key_counts: { signed_curve25519: keys.length } };
  }

  uploadSigningKeys(
    userId: string,
    body: Record<
      "master_key" | "self_signing_key" | "user_signing_key",
      SignedKey
    >
  ): void {
    this.masterKeys[userId] = body.master_key;
    this.selfSigningKeys[userId] = body.self_signing_key;
    this.userSigningKeys[userId] = body.user_signing_key;
  }

  uploadSignatures(body: ByUserAndDevice<SignedKey>) {
    for (const { userId, deviceId, value } of listEntries(body)) {
      const key =
        this.deviceKeys[userId]?.[deviceId] ?? this.masterKeys[userId];
      if (!key) throw new Error(`${userId} has no key with ID ${deviceId}`);
      key.signatures[userId] = {
        ...key.signatures[userId],
        ...value.signatures[userId]
      };
    }
    return {};
  }

  queryKeys() {
    return {
      device_keys: this.deviceKeys,
      master_keys: this.masterKeys,
      self_signing_keys: this.selfSigningKeys,
      user_signing_keys: this.userSigningKeys
    };
  }

  claimKeys(body: { one_time_keys: ByUserAndDevice<string> }) {
    const claimedKeys: ByUserAndDevice<object> = {};
    for (const { userId, deviceId } of listEntries(body.one_time_keys)) {
      const keys = this.oneTimeKeys[deviceId]?.splice(0, 1) ?? [];
      (claimedKeys[userId] ??= {})[deviceId] = Object.fromEntries(keys);
    }
    return { one_time_keys: claimedKeys };
  }

  sendToDevice(
    sender: DeviceAddress,
    type: string,
    body: { messages: ByUserAndDevice<unknown> }
  ) {
    for (const { userId, deviceId, value } of listEntries(body.messages)) {
      const recipientIds =
        deviceId === "*"
          ? Object.keys(this.deviceKeys[userId] ?? {})
          : [deviceId];
      for (const recipientId of recipientIds) {
        (this.inboxes[recipientId] ??= []).push({
          type,
          sender: sender.userId,
          content: value
        });
      }
    }
    return {};
  }

  takeToDeviceEvents(deviceId: string): ToDeviceEvent[] {
    return this.inboxes[deviceId]?.splice(0) ?? [];
  }
}
