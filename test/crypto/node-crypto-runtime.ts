import path from "node:path";
import type * as Sdk from "@matrix-org/matrix-sdk-crypto-wasm";
import { createSqliteCryptoRuntime } from "@sheaf/core/crypto/store";
import type { CryptoRuntime, CryptoSdk } from "@sheaf/core/crypto/wasm";
import {
  createNodeDatabaseProvider,
  openSynchronousDatabase
} from "../fakes/node-databases";

export interface NodeCryptoRuntimeOptions {
  /** Replaces the WebAssembly build of the SDK. */
  loadSdk?: CryptoRuntime["loadSdk"];
  /** Runs before each SQL statement. An error that it throws becomes the statement's error. */
  onStatement?: (sql: string) => void;
}

export const SDK_DIRECTORY = path.dirname(
  require.resolve("@matrix-org/matrix-sdk-crypto-wasm")
);

export async function loadWebAssemblySdk(): Promise<CryptoSdk> {
  // Loaded by path: the export conditions of React Native's Jest preset select the browser entry point.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sdk: typeof Sdk = require(path.join(SDK_DIRECTORY, "node.cjs"));
  await sdk.initAsync();
  return sdk;
}

/** The real SDK with real, unencrypted SQLite files in `directory`. */
export function createNodeCryptoRuntime(
  directory: string,
  { loadSdk = loadWebAssemblySdk, onStatement }: NodeCryptoRuntimeOptions = {}
): CryptoRuntime {
  return createSqliteCryptoRuntime(loadSdk, {
    openDatabase: async name =>
      openSynchronousDatabase(path.join(directory, name), onStatement),
    deleteDatabase: createNodeDatabaseProvider(directory).deleteDatabase
  });
}
