import { webcrypto } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";
import type { CryptoSdk } from "@sheaf/core/crypto/wasm";
import { installSdkGlobals } from "../../../apps/mobile/src/platform/crypto/sdk-globals";
import {
  initializeSdk,
  type SdkGlue
} from "../../../apps/mobile/src/platform/crypto/sdk-glue";
import {
  createNodeCryptoRuntime,
  SDK_DIRECTORY
} from "../../crypto/node-crypto-runtime";
import { createTemporaryDirectory } from "../../crypto/temporary-directory";
import {
  ALICE,
  BOB,
  openDevicePair,
  TestDevice
} from "../../crypto/test-device";
import { buildHostBinding, type HostBinding } from "./host-binding";
import {
  backUpRoomKeys,
  createIdentity,
  restoreRoomKeys,
  verifyWithEmoji
} from "./scenarios";

const BUILD_TIMEOUT_MS = 900_000;
const GLUE_PATH = path.join(SDK_DIRECTORY, "pkg/matrix_sdk_crypto_wasm_bg.cjs");
const BOB_TABLET = { ...BOB, deviceId: "BOB_TABLET" };

interface RawExports {
  __wbindgen_externrefs: WebAssembly.Table;
  __wbindgen_malloc(byteCount: number, alignment: number): number;
  userid_toString(pointer: number): unknown;
}

let addonPath: string;
let binding: HostBinding;
let sdk: CryptoSdk;

function createNativeRuntime() {
  return createNodeCryptoRuntime(createTemporaryDirectory(), {
    loadSdk: async () => sdk
  });
}

function createRawInstance(): RawExports {
  return binding.createInstance(jest.requireActual(GLUE_PATH)) as RawExports;
}

beforeAll(async () => {
  addonPath = await buildHostBinding(createTemporaryDirectory());
  binding = jest.requireActual(addonPath);
  // Hermes has neither of these globals.
  Object.assign(globalThis, { crypto: undefined, global: undefined });
  installSdkGlobals(webcrypto);
  sdk = initializeSdk(
    jest.requireActual<SdkGlue>(GLUE_PATH),
    binding.createInstance
  );
}, BUILD_TIMEOUT_MS);

describe("through the native binding and the SQLite store", () => {
  test("two devices exchange encrypted messages", async () => {
    const [alice, bob] = await openDevicePair(createNativeRuntime());

    const question = await alice.encryptMessage(BOB.userId, "Grüße 🍝");
    await bob.receiveSync();
    const answer = await bob.encryptMessage(ALICE.userId, "Danke");
    await alice.receiveSync();

    expect(await bob.decryptMessage(question)).toBe("Grüße 🍝");
    expect(await alice.decryptMessage(answer)).toBe("Danke");
  });

  test("a missing room key is reported with its error code", async () => {
    const [alice, bob] = await openDevicePair(createNativeRuntime());

    const event = await alice.encryptMessage(BOB.userId, "Hello");

    const error = await bob.decryptMessage(event).catch(error => error);
    expect(error.code).toBe(sdk.DecryptionErrorCode.MissingRoomKey);
  });

  test("emoji verification cross-signs a new device", async () => {
    const [phone, tablet] = await openDevicePair(
      createNativeRuntime(),
      BOB,
      BOB_TABLET
    );
    await createIdentity(phone);

    const [tabletEmoji, phoneEmoji] = await verifyWithEmoji(tablet, phone);

    expect(tabletEmoji).toHaveLength(7);
    expect(phoneEmoji).toEqual(tabletEmoji);
    const device = await tablet.machine.getDevice(
      tablet.machine.userId,
      tablet.machine.deviceId
    );
    expect(device?.isCrossSigningTrusted()).toBe(true);
  });

  test("a new device decrypts history after restoring the key backup", async () => {
    const runtime = createNativeRuntime();
    const [alice, bob] = await openDevicePair(runtime);
    const event = await alice.encryptMessage(BOB.userId, "Hello");
    await bob.receiveSync();
    const backupKey = sdk.BackupDecryptionKey.createRandomKey();
    const backup = await backUpRoomKeys(bob, backupKey);
    const tablet = await TestDevice.open(runtime, BOB_TABLET);

    await restoreRoomKeys(tablet, backup, backupKey);

    expect(await tablet.decryptMessage(event)).toBe("Hello");
  });
});

describe("calls across the binding", () => {
  test("a 64-bit integer keeps all its bits", () => {
    const settings = new sdk.EncryptionSettings();

    settings.rotationPeriodMessages = 2n ** 64n - 3n;

    expect(String(settings.rotationPeriodMessages)).toBe(
      "18446744073709551613"
    );
  });

  test("a JavaScript exception passes through native frames unchanged", () => {
    const error = new Error("import failed");
    const failingImports = new Proxy(
      {},
      {
        get: () => () => {
          throw error;
        }
      }
    );
    const instance = binding.createInstance(failingImports) as RawExports;

    // A null pointer makes the SDK call its import that throws.
    expect(() => instance.userid_toString(0)).toThrow(error);
  });

  test("a trap becomes a JavaScript error", () => {
    expect(() => createRawInstance().userid_toString(0xffff0000)).toThrow(
      "WebAssembly trap: out-of-bounds"
    );
  });

  test("repeated traps do not exhaust the call stack", () => {
    const instance = createRawInstance();
    for (let index = 0; index < 2500; index++) {
      expect(() => instance.userid_toString(0xffff0000)).toThrow();
    }

    expect(instance.__wbindgen_malloc(8, 1)).toBeGreaterThan(0);
  });

  test("an allocation beyond the memory limit traps", () => {
    expect(() =>
      createRawInstance().__wbindgen_malloc(300 * 2 ** 20, 1)
    ).toThrow("WebAssembly trap: unreachable");
  });

  test("a table index out of range is rejected", () => {
    expect(() =>
      createRawInstance().__wbindgen_externrefs.get(1_000_000)
    ).toThrow("index 1000000 is outside the table");
  });

  test("glue that lacks an import is rejected", () => {
    expect(() => binding.createInstance({})).toThrow(
      /__wbg_\w+ is not a function/
    );
  });
});

test("the instance is released when its JavaScript runtime shuts down", async () => {
  const worker = new Worker(
    `const { parentPort, workerData } = require("node:worker_threads");
     const binding = require(workerData.addonPath);
     const glue = require(workerData.gluePath);
     glue.__wbg_set_wasm(binding.createInstance(glue));
     parentPort.postMessage(binding.getMemoryOwnerCount());`,
    { eval: true, workerData: { addonPath, gluePath: GLUE_PATH } }
  );

  const [[runningOwnerCount]] = await Promise.all([
    once(worker, "message"),
    once(worker, "exit")
  ]);

  expect(runningOwnerCount).toBeGreaterThan(0);
  expect(binding.getMemoryOwnerCount()).toBe(0);
});
