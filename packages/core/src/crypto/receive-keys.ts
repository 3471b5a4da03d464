import type { SyncResponse } from "../matrix";
import { insertRows } from "../storage";
import type { CryptoDependencies } from "./dependencies";
import type { MachineContext } from "./engine/crypto-engine";
import { parseUserIds } from "./engine/user-ids";

/** Returns the sender of each Olm message in `response`. */
export async function applySyncChanges(
  { sdk, machine }: MachineContext,
  response: SyncResponse
): Promise<{ senderKey: string; userId: string }[]> {
  const { changed, left } = response.device_lists;
  const fallbackKeyTypes = response.device_unused_fallback_key_types;
  const events = await machine.receiveSyncChanges(
    JSON.stringify(response.to_device),
    new sdk.DeviceLists(parseUserIds(sdk, changed), parseUserIds(sdk, left)),
    new Map(Object.entries(response.device_one_time_keys_count)),
    fallbackKeyTypes && new Set(fallbackKeyTypes)
  );
  const senders = events
    .filter(event => event instanceof sdk.DecryptedToDeviceEvent)
    .map(({ encryptionInfo }) => ({
      senderKey: encryptionInfo.senderCurve25519Key,
      userId: encryptionInfo.sender.toString()
    }));
  // Tracking pins each sender's identity, so that a later change is noticed.
  await machine.updateTrackedUsers(
    parseUserIds(
      sdk,
      senders.map(sender => sender.userId)
    )
  );
  return senders;
}

/** Commits the to-device messages, device list changes and key counts of a sync response. */
export async function commitSyncKeys(
  response: SyncResponse,
  { engine, keyExchange, store, userId }: CryptoDependencies
): Promise<void> {
  // The SDK drops a verification request from a device that it does not know yet.
  const hasVerificationRequest = response.to_device.some(
    event =>
      event.type === "m.key.verification.request" && event.sender === userId
  );
  if (hasVerificationRequest) await keyExchange.queryOwnKeys();

  const senders = await engine.runTransaction(context =>
    applySyncChanges(context, response)
  );
  if (senders.length > 0) {
    await store.write(transaction =>
      insertRows(transaction, "sender_keys", senders)
    );
  }
}
