import type { OlmMachine } from "@matrix-org/matrix-sdk-crypto-wasm";
import {
  createEmitter,
  createTaskQueue,
  type Subscribable
} from "../../runtime";
import { StoreClosedError, type Store } from "../../storage";
import { registerSigningKey } from "../own-device";
import type { CryptoSdk, CryptoStore } from "../wasm";

export interface MachineContext {
  sdk: CryptoSdk;
  machine: OlmMachine;
}

/** Must not call the engine or wait for the network. */
type MachineOperation<Result> = (
  context: MachineContext
) => Result | Promise<Result>;

/**
 * The only holder of the device's `OlmMachine`. It loads the SDK on first use and
 * runs one operation at a time.
 */
export interface CryptoEngine {
  runOperation<Result>(operation: MachineOperation<Result>): Promise<Result>;
  /** Like `runOperation`, but commits all of the operation's writes or none. */
  runTransaction<Result>(operation: MachineOperation<Result>): Promise<Result>;
  /** Emits the session IDs of room keys that were received or imported. */
  roomKeyUpdates: Subscribable<string[]>;
  /** Emits when one of the user's verified devices has sent a secret. */
  secretUpdates: Subscribable<void>;
  /** Waits for queued operations. Later calls reject with `StoreClosedError`. */
  close(): Promise<void>;
}

interface CryptoEngineOptions {
  loadSdk: () => Promise<CryptoSdk>;
  openCryptoStore: () => Promise<CryptoStore>;
  store: Store;
  userId: string;
  deviceId: string;
  /** The crypto store no longer holds the keys of `deviceId`, which must not be used again. */
  onDeviceKeysLost: () => void;
}

export function createCryptoEngine(options: CryptoEngineOptions): CryptoEngine {
  const { loadSdk, openCryptoStore, store, userId, deviceId } = options;
  const enqueueTask = createTaskQueue();
  const roomKeyUpdates = createEmitter<string[]>();
  const secretUpdates = createEmitter<void>();
  let cryptoStore: CryptoStore | null = null;
  let context: MachineContext | null = null;
  let isClosed = false;

  async function assertSameDevice(machine: OlmMachine) {
    const signingKey = machine.identityKeys.ed25519.toBase64();
    if ((await registerSigningKey(store, signingKey)) === signingKey) return;
    options.onDeviceKeysLost();
    throw new Error(
      `The crypto store has lost the keys of deviceId ${deviceId}`
    );
  }

  async function openMachine({ handle }: CryptoStore): Promise<MachineContext> {
    const sdk = await loadSdk();
    const machine = await sdk.OlmMachine.initFromStore(
      new sdk.UserId(userId),
      new sdk.DeviceId(deviceId),
      handle
    );
    try {
      await assertSameDevice(machine);
      await machine.updateTrackedUsers([machine.userId]);
    } catch (error) {
      machine.close();
      throw error;
    }
    // The SDK limits both to the user's own verified devices.
    machine.roomKeyRequestsEnabled = true;
    machine.roomKeyForwardingEnabled = true;
    machine.registerRoomKeyUpdatedCallback(async keys =>
      roomKeyUpdates.emit(keys.map(key => key.sessionId))
    );
    machine.registerReceiveSecretCallback(async () => secretUpdates.emit());
    return { sdk, machine };
  }

  function closeMachine() {
    context?.machine.close();
    context = null;
  }

  function enqueueOperation<Result>(
    operation: (
      context: MachineContext,
      cryptoStore: CryptoStore
    ) => Result | Promise<Result>
  ): Promise<Result> {
    return enqueueTask(async () => {
      if (isClosed) throw new StoreClosedError("The crypto store is closed");
      cryptoStore ??= await openCryptoStore();
      context ??= await openMachine(cryptoStore);
      return operation(context, cryptoStore);
    });
  }

  return {
    roomKeyUpdates,
    secretUpdates,
    runOperation: enqueueOperation,

    runTransaction: operation =>
      enqueueOperation(async (openContext, openStore) => {
        try {
          return await openStore.runInTransaction(async () =>
            operation(openContext)
          );
        } catch (error) {
          // A rollback does not reach the machine's caches.
          closeMachine();
          throw error;
        }
      }),

    close: () =>
      enqueueTask(async () => {
        isClosed = true;
        closeMachine();
        await cryptoStore?.close();
      })
  };
}
