// Finds uses of the globals and built-ins that a phone lacks.
// After an upgrade of React Native, compare these lists with its setup files and Hermes's lib/VM/JSLib.
import path from "node:path";
import { parse } from "acorn";
import { analyze } from "eslint-scope";
import globals from "globals";
import type { BundleSection } from "./bundle-sections";
import { REVIEWED_FEATURES } from "./hermes-reviewed-features";

type Program = Parameters<typeof analyze>[0];

const MISSING_LANGUAGE_GLOBALS = [
  "Atomics",
  "Float16Array",
  "SharedArrayBuffer"
];

const HERMES_GLOBALS = [
  "atob",
  "btoa",
  "HermesInternal",
  "TextDecoder",
  "TextEncoder"
];
const METRO_GLOBALS = ["__d", "__r", "__METRO_GLOBAL_PREFIX__"];
const EXPO_GLOBALS = ["DOMException", "structuredClone"];
const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob ErrorUtils Event EventTarget File FileReader FormData Headers
  Node Request Response URL URLSearchParams WebSocket XMLHttpRequest
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch
  nativePerformanceNow navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout window`
  .trim()
  .split(/\s+/);

const AVAILABLE_GLOBALS = new Set([
  ...Object.keys(globals.es2025).filter(
    name => !MISSING_LANGUAGE_GLOBALS.includes(name)
  ),
  // The global object inherits these.
  ...Object.getOwnPropertyNames(Object.prototype),
  ...HERMES_GLOBALS,
  ...METRO_GLOBALS,
  ...EXPO_GLOBALS,
  ...REACT_NATIVE_GLOBALS
]);

const MISSING_MEMBER_PATTERNS = [
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+(?=\()/g,
  /\b(Array\.fromAsync|JSON\.rawJSON|RegExp\.escape|Uint8Array\.from(Base64|Hex))(?=\()/g,
  /(?<=\.)(formatRange|getOrInsert|getOrInsertComputed|toSorted)(?=\()/g,
  /(?<=\b(global|globalThis|self|window)\.)crypto(?=\.)/g
];

function listMissingGlobals(code: string): string[] {
  const program = parse(code, { ecmaVersion: 2025, ranges: true });
  const { globalScope } = analyze(program as Program, {
    ecmaVersion: 2025,
    ignoreEval: true
  });
  const names = new Set(
    globalScope?.through.map(({ identifier }) => identifier.name)
  );
  return [...names].filter(name => !AVAILABLE_GLOBALS.has(name));
}

/** A module that tests a feature with `typeof` is assumed to work without it. */
function listMissingFeatures(code: string): string[] {
  const features = new Set([
    ...listMissingGlobals(code),
    ...MISSING_MEMBER_PATTERNS.flatMap(pattern => code.match(pattern) ?? [])
  ]);
  return [...features].filter(feature => !code.includes(`typeof ${feature}`));
}

function isReviewed(feature: string, sourcePath: string): boolean {
  return Object.entries(REVIEWED_FEATURES).some(
    ([packageName, features]) =>
      features.includes(feature) &&
      sourcePath.includes(path.join("node_modules", packageName, "/"))
  );
}

/** Throws if one of `sections` uses a missing feature that `REVIEWED_FEATURES` does not list for its package. */
export function assertHermesSupport(sections: readonly BundleSection[]): void {
  const uses = sections.flatMap(({ sourcePath, code }) =>
    listMissingFeatures(code)
      .filter(feature => !isReviewed(feature, sourcePath))
      .map(feature => `${feature} in ${sourcePath}`)
  );
  if (uses.length > 0) {
    throw new Error(
      "The bundle uses features that Hermes and React Native lack. Avoid or polyfill each one, " +
        `or list it in scripts/hermes-reviewed-features.ts if it never runs:\n${uses.join("\n")}`
    );
  }
}
