import { hasKeyChanges, type SyncResponse } from "../matrix";
import { insertRows } from "../storage";
import type { CryptoDependencies } from "./dependencies";
import type { MachineContext } from "./engine/crypto-engine";
import { parseUserIds } from "./engine/user-ids";

const ROUTINE_COMMIT_DELAY_MS = 5000;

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
async function commitSyncKeys(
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

/**
 * Commits a response's keys. The SDK loads and saves its whole account for each one. So
 * that messages need not wait for that, a response with rooms and without news of keys
 * reaches the SDK later, only to expire verifications and replenish one-time keys.
 * Calls `onCommit` after each commit, which can queue requests in the SDK.
 */
export function createSyncKeyCommitter(
  dependencies: CryptoDependencies,
  onCommit: () => void
): (response: SyncResponse) => Promise<void> {
  const { clock, createJob, signal } = dependencies;
  let committedKeyCounts: string | null = null;
  let routineResponse: SyncResponse | null = null;

  const routineJob = createJob("crypto.routineCommit", async () => {
    if (!routineResponse) return;
    await clock.waitFor(ROUTINE_COMMIT_DELAY_MS, signal);
    const response = routineResponse;
    routineResponse = null;
    if (!response || signal.aborted) return;
    await commitSyncKeys(response, dependencies);
    onCommit();
  });

  return async response => {
    const keyCounts = JSON.stringify([
      response.device_one_time_keys_count,
      response.device_unused_fallback_key_types
    ]);
    const isRoutine =
      Object.keys(response.rooms.join).length > 0 &&
      keyCounts === committedKeyCounts &&
      !hasKeyChanges(response);
    routineResponse = isRoutine ? response : null;
    if (isRoutine) return routineJob.requestRun();
    await commitSyncKeys(response, dependencies);
    committedKeyCounts = keyCounts;
    onCommit();
  };
}
