import { readFileSync } from "node:fs";
import path from "node:path";
import { open } from "@op-engineering/op-sqlite";
import { TurboModuleRegistry } from "react-native";
import { SDK_DIRECTORY } from "../../../../../test/crypto/node-crypto-runtime";
import { openSynchronousDatabase } from "../../../../../test/fakes/node-databases";
import {
  BOB,
  ENCRYPTION_KEY,
  openDevicePair
} from "../../../../../test/crypto/test-device";
import type * as Adapter from "./native-crypto-runtime";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../test/phone-project/mocks/react-native-fs")
);
jest.mock("@op-engineering/op-sqlite", () => ({
  isSQLCipher: () => true,
  open: jest.fn(mockOpenConnection)
}));
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));

function mockOpenConnection() {
  const database = openSynchronousDatabase(":memory:");
  return {
    executeSync: (sql: string, parameters?: string[]) => ({
      rows: database.execute(sql, parameters)
    }),
    close: database.close
  };
}

// The TurboModule's contract is that of WebAssembly, which takes its place here.
const createInstance = jest.fn((imports: WebAssembly.ModuleImports) => {
  const bytes = readFileSync(
    path.join(SDK_DIRECTORY, "pkg/matrix_sdk_crypto_wasm_bg.wasm")
  );
  return new WebAssembly.Instance(new WebAssembly.Module(bytes), {
    "./matrix_sdk_crypto_wasm_bg.js": imports
  }).exports;
});
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockReturnValue({ createInstance });
const { createNativeCryptoRuntime } = jest.requireActual<typeof Adapter>(
  "./native-crypto-runtime"
);

test("two devices exchange a message through the phone's adapter", async () => {
  const [alice, bob] = await openDevicePair(createNativeCryptoRuntime());

  const event = await alice.encryptMessage(BOB.userId, "Hello");
  await bob.receiveSync();

  expect(await bob.decryptMessage(event)).toBe("Hello");
});

test("a store is opened with its encryption key", async () => {
  await createNativeCryptoRuntime().openStore("crypto.db", ENCRYPTION_KEY);

  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      name: "crypto.db",
      encryptionKey: `x'${ENCRYPTION_KEY}'`
    })
  );
});

test("all runtimes share one native instance", async () => {
  await Promise.all([
    createNativeCryptoRuntime().loadSdk(),
    createNativeCryptoRuntime().loadSdk()
  ]);

  expect(createInstance).toHaveBeenCalledTimes(1);
});
