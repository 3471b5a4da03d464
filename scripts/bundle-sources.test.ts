import { assertNoToolingSources } from "./bundle-sources";

// The checkout is under directories named dev and test, which must not count.
const ROOT_DIRECTORY = "/home/dev/test/sheaf";
const ENTRY_PATH = "apps/mobile/index.ts";

function checkSources(...relativePaths: string[]) {
  assertNoToolingSources(
    relativePaths.map(relativePath => `${ROOT_DIRECTORY}/${relativePath}`),
    ROOT_DIRECTORY
  );
}

test.each([
  "packages/core/src/sync/index.ts",
  "apps/mobile/src/platform/device.ts",
  "node_modules/library/dev/index.js"
])("accepts %s", relativePath => {
  expect(() => checkSources(ENTRY_PATH, relativePath)).not.toThrow();
});

test.each([
  "dev/demo/accounts.ts",
  "test/fakes/clock.ts",
  "bench/main.ts",
  "scripts/bundle.ts",
  "packages/core/src/sync/sync-loop.test.ts"
])("rejects %s by name", relativePath => {
  expect(() => checkSources(ENTRY_PATH, relativePath)).toThrow(relativePath);
});

test("rejects a source map without the entry point", () => {
  expect(() => checkSources("index.ts")).toThrow(ENTRY_PATH);
});
