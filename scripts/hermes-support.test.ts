import { assertHermesSupport } from "./hermes-support";

const OWN_PATH = "/sheaf/packages/core/src/example.ts";

test.each([
  ["crypto", "crypto.randomUUID()"],
  ["crypto", "globalThis.crypto.randomUUID()"],
  ["WebAssembly", "new WebAssembly.Memory({})"],
  ["Intl.Segmenter", "new Intl.Segmenter()"],
  ["toSorted", "[2, 1].toSorted()"]
])("reports %s in `%s`", (feature, code) => {
  expect(() => assertHermesSupport([{ sourcePath: OWN_PATH, code }])).toThrow(
    `${feature} in ${OWN_PATH}`
  );
});

test.each([
  ["an available feature", "new Intl.Collator(); new TextDecoder()"],
  ["a local variable", "const document = {}; document.title"],
  ["a tested feature", 'if (typeof Worker !== "undefined") new Worker()']
])("accepts %s", (_description, code) => {
  expect(() =>
    assertHermesSupport([{ sourcePath: OWN_PATH, code }])
  ).not.toThrow();
});

test("accepts a reviewed feature only in its package", () => {
  const sections = ["fflate", "zod"].map(packageName => ({
    sourcePath: `/node_modules/${packageName}/a.js`,
    code: "new Worker()"
  }));

  expect(() => assertHermesSupport(sections)).toThrow(
    /:\nWorker in \/node_modules\/zod\/a\.js$/
  );
});
