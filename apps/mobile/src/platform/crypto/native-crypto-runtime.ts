import {
  createSqliteCryptoRuntime,
  type SynchronousDatabase
} from "@sheaf/core/crypto/store";
import type { CryptoRuntime, CryptoSdk } from "@sheaf/core/crypto/wasm";
import type { SqlRow } from "@sheaf/core/storage";
import { getRandomValues } from "react-native-quick-crypto";
import NativeMatrixCrypto from "../../../specs/NativeMatrixCrypto";
import { deleteDatabase, openConnection } from "../databases";
import { installSdkGlobals } from "./sdk-globals";
import { initializeSdk, type SdkGlue } from "./sdk-glue";

// The glue holds one instance per JavaScript runtime, so all callers must share it.
let loadedSdk: CryptoSdk | undefined;

function instantiateSdk(): CryptoSdk {
  installSdkGlobals({ getRandomValues });
  // By path, because every entry point in the package's `exports` needs WebAssembly.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const glue: SdkGlue = require("../../../../../node_modules/@matrix-org/matrix-sdk-crypto-wasm/pkg/matrix_sdk_crypto_wasm_bg.cjs");
  return initializeSdk(glue, imports =>
    NativeMatrixCrypto.createInstance(imports)
  );
}

async function loadSdk(): Promise<CryptoSdk> {
  loadedSdk ??= instantiateSdk();
  return loadedSdk;
}

async function openDatabase(
  name: string,
  encryptionKey: string
): Promise<SynchronousDatabase> {
  const connection = openConnection(name, encryptionKey);
  return {
    // The store has no blob columns, so its rows need no conversion.
    execute: (sql, parameters) =>
      connection.executeSync(sql, parameters).rows as SqlRow[],
    close: () => connection.close()
  };
}

/** matrix-sdk-crypto as native code, with each store in a SQLCipher file. */
export function createNativeCryptoRuntime(): CryptoRuntime {
  return createSqliteCryptoRuntime(loadSdk, { openDatabase, deleteDatabase });
}
