/** By package, the missing features that its code names but that cause no fault in Sheaf. */
export const REVIEWED_FEATURES: Record<string, string[]> = {
  // Defined before use: by the crypto runtime for the SDK, and by the other packages themselves.
  "@matrix-org/matrix-sdk-crypto-wasm": [
    "crypto",
    "IDBCursor",
    "IDBCursorWithValue",
    "IDBDatabase",
    "IDBKeyRange",
    "IDBOpenDBRequest",
    "IDBRequest"
  ],
  "@react-navigation/native": ["REACT_NAVIGATION_DEVTOOLS"],
  "regenerator-runtime": ["regeneratorRuntime"],

  // Falls back to the plural forms of English. Another language needs an Intl.PluralRules polyfill.
  i18next: [
    "Intl.ListFormat",
    "Intl.Locale",
    "Intl.PluralRules",
    "Intl.RelativeTimeFormat"
  ],

  // Only in functions that Sheaf does not call.
  axios: ["ReadableStream"],
  expo: ["ReadableStream", "TransformStream"],
  "expo-asset": ["Image"],
  "expo-file-system": ["ReadableStream", "WritableStream"],
  fflate: ["postMessage", "Worker"],
  "libphonenumber-js": [
    "Character",
    "CountryCodeSource",
    "formatNumber",
    "MetadataManager",
    "NON_DIGITS_PATTERN",
    "normalizeDigits",
    "util"
  ],
  qrcode: ["document"],
  "react-native": ["VirtualViewMode", "VirtualViewRenderState"],
  "react-native-quick-crypto": ["hasHexBuiltin", "Uint8Array.fromHex"],
  "react-native-reanimated": ["jest", "location"]
};
