import { assertPackagesDeferred } from "./deferred-packages";

const EAGER_IMPORT = "require(dependencyIds[0]);";
const DEFERRED_IMPORT = "exports.load = () => require(dependencyIds[0]);";

/** Each module depends on the next one. */
function checkBundle(entryCode: string, importerCode: string) {
  const modules = [
    ["/sheaf/apps/mobile/index.ts", entryCode],
    ["/sheaf/packages/core/src/calendar.ts", importerCode],
    ["/sheaf/node_modules/ical.js/index.js", ""]
  ] as const;
  assertPackagesDeferred(
    modules.map(([sourcePath, body], id) => ({
      sourcePath,
      code: `__d(function (global, require, importDefault, importAll, module, exports, dependencyIds) {
        ${body}
      }, ${id}, [${id + 1}]);`
    }))
  );
}

test("accepts a package whose import is deferred", () => {
  expect(() => checkBundle(EAGER_IMPORT, DEFERRED_IMPORT)).not.toThrow();
});

test("accepts a package whose importer is deferred", () => {
  expect(() => checkBundle(DEFERRED_IMPORT, EAGER_IMPORT)).not.toThrow();
});

test("rejects a package that loads at startup, and names its importers", () => {
  expect(() => checkBundle(EAGER_IMPORT, EAGER_IMPORT)).toThrow(
    /^ical\.js .*index\.ts → .*calendar\.ts$/
  );
});
