// Writes the data of the Licenses screen. With --check, fails instead if the file is out of date.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { runTool } from "../run-tool";
import { CATALOG, findUnlistedDependencies } from "./catalog";
import { buildLicenseData, type Component } from "./license-data";
import { getStandardLicenseText } from "./license-text";
import {
  findPackageDirectory,
  listDependencyDirectories,
  readPackageLicense
} from "./npm-packages";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
const CORE_DIRECTORY = path.join(ROOT_DIRECTORY, "packages/core");
const OUTPUT_PATH = path.join(
  MOBILE_DIRECTORY,
  "src/features/licenses/licenses.json"
);

function assertCatalogComplete() {
  const unlistedNames = runTool(
    "git",
    ["ls-files", "*.gradle", "*.podspec", "*Podfile"],
    MOBILE_DIRECTORY
  )
    .trim()
    .split("\n")
    .map(filePath =>
      readFileSync(path.join(MOBILE_DIRECTORY, filePath), "utf8")
    )
    .flatMap(findUnlistedDependencies);
  if (unlistedNames.length > 0)
    throw new Error(
      `scripts/licenses/catalog.json has no entry for ${unlistedNames.join(", ")}.`
    );
}

function listComponents(): Component[] {
  const packageDirectories = [
    ...listDependencyDirectories([MOBILE_DIRECTORY, CORE_DIRECTORY]),
    // Metro adds this package to every bundle.
    findPackageDirectory("@react-native/js-polyfills", MOBILE_DIRECTORY)
  ];
  return [
    { ...readPackageLicense(ROOT_DIRECTORY), name: "Sheaf", category: "app" },
    ...CATALOG.map(entry => ({
      ...entry,
      ...getStandardLicenseText(entry.license, entry.author)
    })),
    ...packageDirectories.map(directory => ({
      ...readPackageLicense(directory),
      category: "package" as const
    }))
  ];
}

const { values } = parseArgs({ options: { check: { type: "boolean" } } });
assertCatalogComplete();
const json = `${JSON.stringify(buildLicenseData(listComponents()), null, 2)}\n`;
if (!values.check) writeFileSync(OUTPUT_PATH, json);
else if (readFileSync(OUTPUT_PATH, "utf8") !== json)
  throw new Error('licenses.json is out of date. Run "npm run licenses".');
