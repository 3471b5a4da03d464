import path from "node:path";

const TOOLING_DIRECTORY_PATTERN = /^(dev|test|bench|scripts)[\\/]/;
const TEST_FILE_PATTERN = /^(apps|packages)[\\/].*\.(test|spec)\.tsx?$/;

/** Undefined for a source outside node_modules. */
export function findPackageName(sourcePath: string): string | undefined {
  const posixPath = sourcePath.replaceAll("\\", "/");
  return /.*\/node_modules\/((@[^/]+\/)?[^/]+)/.exec(posixPath)?.[1];
}

/** Throws if `sourcePaths`, the absolute `sources` of a source map, include code that must not ship. */
export function assertNoToolingSources(
  sourcePaths: readonly string[],
  rootDirectory: string
): void {
  const relativePaths = sourcePaths.map(sourcePath =>
    path.relative(rootDirectory, sourcePath)
  );

  // Without this, a change in Metro's path format would make every bundle pass.
  const entryPath = path.join("apps", "mobile", "index.ts");
  if (!relativePaths.includes(entryPath)) {
    throw new Error(
      `The source map does not list the entry point ${entryPath}.`
    );
  }

  const toolingPaths = relativePaths.filter(
    relativePath =>
      TOOLING_DIRECTORY_PATTERN.test(relativePath) ||
      TEST_FILE_PATTERN.test(relativePath)
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `The bundle has modules that must not ship: ${toolingPaths.join(", ")}`
    );
  }
}
