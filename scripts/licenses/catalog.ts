import { LICENSE_CATEGORIES } from "@sheaf/mobile/src/features/licenses/types";
import { z } from "zod";
import catalogJson from "./catalog.json";

const entrySchema = z.strictObject({
  name: z.string(),
  category: z.enum(LICENSE_CATEGORIES),
  /** An SPDX identifier. */
  license: z.string(),
  author: z.string(),
  /** The start of its Maven coordinates or pod name. */
  dependencyPrefix: z.string().optional()
});

/** The shipped components that are not npm packages, and so have no manifest to read. */
export const CATALOG = z.array(entrySchema).parse(catalogJson);

const MAVEN_PATTERN = /^\s*(?:implementation|api)\W+([\w.-]+:[\w.-]+)/gm;
/** A pod with a `:path` is our own. */
const POD_PATTERN =
  /^\s*(?:pod|\w+\.dependency) ["']([\w./-]+)["'](?!.*:path)/gm;

/** The dependencies in a Gradle file, Podfile or podspec that have no catalog entry. */
export function findUnlistedDependencies(buildFileText: string): string[] {
  return [MAVEN_PATTERN, POD_PATTERN]
    .flatMap(pattern => [...buildFileText.matchAll(pattern)])
    .flatMap(match => match[1] ?? [])
    .filter(
      name =>
        !CATALOG.some(
          ({ dependencyPrefix }) =>
            dependencyPrefix && name.startsWith(dependencyPrefix)
        )
    );
}
