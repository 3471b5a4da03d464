import { createTaskQueue } from "../../runtime";
import type { CryptoDependencies } from "../dependencies";
import { readOwnDevice, updateOwnDevice } from "../own-device";

/** Copies the device's verification state from the SDK to the database, and announces the change. */
export type TrustUpdater = () => Promise<void>;

export function createTrustUpdater(
  { engine, store }: CryptoDependencies,
  onVerified: () => void
): TrustUpdater {
  const enqueueTask = createTaskQueue();

  async function updateTrust() {
    const isVerified = await engine.runOperation(async ({ machine }) => {
      const device = await machine.getDevice(machine.userId, machine.deviceId);
      return device?.isCrossSigningTrusted() ?? false;
    });
    const wasVerified = (await store.read(readOwnDevice))?.isVerified;
    await updateOwnDevice(store, "isVerified", Number(isVerified));
    if (!isVerified || wasVerified) return;

    await engine.runOperation(({ machine }) =>
      machine.requestMissingSecretsIfNeeded()
    );
    onVerified();
  }

  return () => enqueueTask(updateTrust);
}
