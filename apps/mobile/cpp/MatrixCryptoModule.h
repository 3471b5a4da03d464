#pragma once

namespace sheaf {

// Registers the TurboModule of specs/NativeMatrixCrypto.ts. Call it before JavaScript starts.
void registerMatrixCryptoModule();

}  // namespace sheaf
