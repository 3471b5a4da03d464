import type { CryptoSdk } from "@sheaf/core/crypto/wasm";

/** The JavaScript that wasm-bindgen generated: the SDK's classes and the functions that its compiled code imports. */
export type SdkGlue = CryptoSdk & { __wbg_set_wasm(exports: object): void };

interface InstanceExports {
  __wbindgen_start(): void;
}

/** Does what the SDK's `initAsync` does, with `createInstance` in place of `WebAssembly.instantiate`. */
export function initializeSdk(
  glue: SdkGlue,
  createInstance: (imports: object) => object
): CryptoSdk {
  const instanceExports = createInstance(glue) as InstanceExports;
  glue.__wbg_set_wasm(instanceExports);
  instanceExports.__wbindgen_start();
  return glue;
}
