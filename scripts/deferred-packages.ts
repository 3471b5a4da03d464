// Metro defers a named import to its first use. It does not defer a default
// import or `export *`, and a use at a module's top level happens at once.
import { createContext, runInContext } from "node:vm";
import type { BundleSection } from "./bundle-sections";
import { findPackageName } from "./bundle-sources";

/** Large, or slow to initialize, and not needed to show the inbox. */
const DEFERRED_PACKAGES = [
  "@matrix-org/matrix-sdk-crypto-wasm",
  "fflate",
  "htmlparser2",
  "ical.js",
  "jsqr",
  "libphonenumber-js",
  "linkifyjs",
  "mime",
  "moment-timezone",
  "react-native-fast-tflite",
  "react-native-maps",
  "react-native-nitro-sound",
  "react-native-qrcode-svg",
  "react-native-video",
  "react-native-vision-camera",
  "react-native-zoom-toolkit",
  "unicode-emoji-json",
  "windows-iana"
];

interface BundleModule {
  sourcePath: string;
  /** Undefined for the app's own modules. */
  packageName: string | undefined;
  factory: (...parameters: unknown[]) => void;
  dependencyIds: number[];
  instance?: { exports: unknown };
}

function isDeferred(module: BundleModule | undefined): boolean {
  return DEFERRED_PACKAGES.includes(module?.packageName ?? "");
}

/** Stands for every export of every package. Awaiting it never ends. */
const stub: object = new Proxy(function () {}, {
  apply: () => stub,
  construct: () => stub,
  get(_target, property) {
    if (property === Symbol.toPrimitive) return () => "";
    return property === Symbol.iterator ? () => [].values() : stub;
  }
});

function defineModules(sections: readonly BundleSection[]) {
  const modulesById = new Map<number, BundleModule>();
  const context = createContext({
    __DEV__: false,
    __r: stub,
    AbortController,
    process: { env: {} },
    TextDecoder,
    TextEncoder,
    URL
  });
  for (const { sourcePath, code } of sections) {
    const packageName = findPackageName(sourcePath);
    context.__d = (
      factory: BundleModule["factory"],
      id: number,
      dependencyIds: number[] = []
    ) =>
      modulesById.set(id, { sourcePath, packageName, factory, dependencyIds });
    if (code.startsWith("__d(")) runInContext(code, context, sourcePath);
  }
  return modulesById;
}

/**
 * Throws if starting the bundle would evaluate one of `DEFERRED_PACKAGES`. With
 * every package stubbed, it runs the entry point and the top level of each module
 * of the app that does not import such a package itself.
 */
export function assertPackagesDeferred(
  sections: readonly BundleSection[]
): void {
  const modulesById = defineModules(sections);
  // Without this, a change in Metro's module format would make every bundle pass.
  if (modulesById.size === 0) throw new Error("The bundle defines no module.");

  function requireModule(id: number, importerPaths: string[]): unknown {
    const module = modulesById.get(id)!;
    if (isDeferred(module)) {
      throw new Error(
        `${module.packageName} loads before its first use: ${importerPaths.join(" → ")}`
      );
    }
    if (module.packageName && module.packageName !== "@babel/runtime")
      return stub;
    if (module.instance) return module.instance.exports;

    const instance = (module.instance = { exports: {} });
    const requireDependency = (dependencyId: number) =>
      requireModule(dependencyId, [...importerPaths, module.sourcePath]);
    module.factory(
      stub,
      requireDependency,
      null,
      null,
      instance,
      instance.exports,
      module.dependencyIds
    );
    return instance.exports;
  }

  for (const [id, { packageName, dependencyIds }] of modulesById) {
    const isImporter = dependencyIds.some(dependencyId =>
      isDeferred(modulesById.get(dependencyId))
    );
    if (!packageName && !isImporter) requireModule(id, []);
  }
}
