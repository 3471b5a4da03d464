/**
 * Defines the globals that the SDK reads and React Native lacks. Hermes provides
 * `FinalizationRegistry` and `TextDecoder`, and Expo provides `DOMException`.
 */
export function installSdkGlobals(webCrypto: {
  getRandomValues(array: Uint8Array): unknown;
}): void {
  Object.assign(globalThis, {
    crypto: webCrypto,
    // The SDK looks for `indexedDB` only in a window, a worker, or a global object that has this property.
    global: globalThis
  });
}
