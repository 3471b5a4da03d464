import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  getStandardLicenseText,
  splitLicenseText,
  type LicenseText
} from "./license-text";

/**
 * Build tools that libraries declare as production dependencies.
 * `npm run bundle` fails if a pattern excludes a package that Metro bundles.
 */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(expo|jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^expo-modules-(autolinking|cli)$/,
  /^(babel-preset-expo|flow-parser|hermes-compiler|metro-source-map)$/,
  /^(find-up|plist|react-devtools-core|tinyglobby|yargs)$/
];
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!.*\.js$)/i;

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export interface PackageLicense extends LicenseText {
  name: string;
  license: string;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

/** Node's lookup. `require.resolve` refuses a package that does not export its manifest. */
export function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, "node_modules", name);
  if (existsSync(candidate)) return candidate;
  const parentDirectory = path.dirname(directory);
  if (parentDirectory === directory)
    throw new Error(`The package "${name}" is not installed.`);
  return findPackageDirectory(name, parentDirectory);
}

function isShippedPackage(name: string): boolean {
  if (name.startsWith("@sheaf/")) return false;
  return !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name));
}

/** Leaves out optional dependencies, which differ between machines. */
export function listDependencyDirectories(
  workspaceDirectories: string[]
): string[] {
  const directories = new Set(workspaceDirectories);
  // The loop also visits the directories that it adds.
  for (const directory of directories) {
    const names = Object.keys(readManifest(directory).dependencies ?? {});
    for (const name of names.filter(isShippedPackage))
      directories.add(findPackageDirectory(name, directory));
  }
  return [...directories].slice(workspaceDirectories.length);
}

function getAuthorName({ name, author }: PackageManifest): string {
  const authorText = typeof author === "string" ? author : author?.name;
  // The string form is "Name <email> (url)".
  return authorText?.replace(/\s*[<(].*/, "") || `the ${name} authors`;
}

export function readPackageLicense(directory: string): PackageLicense {
  const manifest = readManifest(directory);
  const { name, license } = manifest;
  if (!license) throw new Error(`The package "${name}" declares no license.`);
  const fileText = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), "utf8"))
    .join("\n\n");
  const text = fileText
    ? splitLicenseText(fileText)
    : getStandardLicenseText(license, getAuthorName(manifest));
  return { name, license, ...text };
}
