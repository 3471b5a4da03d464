import { createHash } from "node:crypto";
import type {
  LicenseCategory,
  LicenseData
} from "@sheaf/mobile/src/features/licenses/types";
import { findPackageName } from "../bundle-sources";
import type { PackageLicense } from "./npm-packages";

export interface Component extends PackageLicense {
  category: LicenseCategory;
}

/** By code unit, because `localeCompare` depends on the machine. */
const compareNames = (first: Component, second: Component) =>
  first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1;

/** Stores equal terms once. Of several versions of a package, the last one counts. */
export function buildLicenseData(components: Component[]): LicenseData {
  const componentsByName = new Map(components.map(item => [item.name, item]));
  const data: LicenseData = { components: [], termsById: {} };
  for (const component of [...componentsByName.values()].sort(compareNames)) {
    const { name, category, license, notice, terms } = component;
    const termsId = createHash("sha256")
      .update(terms)
      .digest("hex")
      .slice(0, 8);
    data.components.push({ name, category, license, notice, termsId });
    data.termsById[termsId] = terms;
  }
  return data;
}

/** Throws if `sourcePaths`, the `sources` of a source map, include a package that `data` lacks. */
export function assertPackagesListed(
  sourcePaths: readonly string[],
  data: LicenseData
): void {
  const missingNames = new Set(
    sourcePaths.flatMap(sourcePath => findPackageName(sourcePath) ?? [])
  );
  for (const { name } of data.components) missingNames.delete(name);
  if (missingNames.size > 0)
    throw new Error(
      `licenses.json lacks the bundled packages ${[...missingNames].join(", ")}. ` +
        'Run "npm run licenses", and check BUILD_TOOL_PATTERNS in scripts/licenses/npm-packages.ts.'
    );
}
