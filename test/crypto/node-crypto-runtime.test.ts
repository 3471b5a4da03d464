import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { CryptoRuntime } from "@sheaf/core/crypto/wasm";
import { createNodeCryptoRuntime } from "./node-crypto-runtime";
import { createTemporaryDirectory } from "./temporary-directory";
import {
  ALICE,
  BOB,
  ENCRYPTION_KEY,
  openDevicePair,
  TestDevice
} from "./test-device";

function createRuntime(): CryptoRuntime {
  return createNodeCryptoRuntime(createTemporaryDirectory());
}

async function readIdentityKey(runtime: CryptoRuntime): Promise<string> {
  const device = await TestDevice.open(runtime, ALICE);
  const identityKey = device.machine.identityKeys.ed25519.toBase64();
  await device.close();
  return identityKey;
}

test("a reopened store has the same identity", async () => {
  const runtime = createRuntime();
  const identityKey = await readIdentityKey(runtime);

  expect(await readIdentityKey(runtime)).toBe(identityKey);
});

test("a deleted store starts with a new identity", async () => {
  const runtime = createRuntime();
  const identityKey = await readIdentityKey(runtime);

  await runtime.deleteStore(ALICE.deviceId);

  expect(await readIdentityKey(runtime)).not.toBe(identityKey);
});

test("stores of the same name in two runtimes stay separate when opened concurrently", async () => {
  const runtimes = [createRuntime(), createRuntime()];
  const identityKeys = await Promise.all(runtimes.map(readIdentityKey));

  expect(new Set(identityKeys).size).toBe(2);
  expect(await Promise.all(runtimes.map(readIdentityKey))).toEqual(
    identityKeys
  );
});

test("a room key survives a restart", async () => {
  const runtime = createRuntime();
  const [alice, bob] = await openDevicePair(runtime);
  const event = await alice.encryptMessage(BOB.userId, "Hello");
  await bob.receiveSync();
  await bob.close();

  const restartedBob = await TestDevice.open(runtime, BOB);

  expect(await restartedBob.decryptMessage(event)).toBe("Hello");
});

test("concurrent decryptions all complete", async () => {
  const [alice, bob] = await openDevicePair(createRuntime());
  const event = await alice.encryptMessage(BOB.userId, "Hello");
  await bob.receiveSync();

  const bodies = await Promise.all(
    [event, event, event].map(json => bob.decryptMessage(json))
  );

  expect(bodies).toEqual(["Hello", "Hello", "Hello"]);
});

test("a file that is not a database is reported and left unchanged", async () => {
  const directory = createTemporaryDirectory();
  const filePath = path.join(directory, "store");
  const content = "unreadable ".repeat(100);
  writeFileSync(filePath, content);

  await expect(
    createNodeCryptoRuntime(directory).openStore("store", ENCRYPTION_KEY)
  ).rejects.toMatchObject({
    message: "file is not a database"
  });
  expect(readFileSync(filePath, "utf8")).toBe(content);
});

// Android pauses JavaScript timers while the app is in the background.
describe("with timers paused", () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] })
  );
  afterEach(() => jest.useRealTimers());

  test("a new store receives a key and decrypts", async () => {
    const [alice, bob] = await openDevicePair(createRuntime());
    const event = await alice.encryptMessage(BOB.userId, "Hello");
    await bob.receiveSync();

    expect(await bob.decryptMessage(event)).toBe("Hello");
  });
});
