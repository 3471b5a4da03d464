import { mkdirSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import licenseData from "@sheaf/mobile/src/features/licenses/licenses.json";
import { readBundleSections } from "./bundle-sections";
import { assertNoToolingSources } from "./bundle-sources";
import { assertPackagesDeferred } from "./deferred-packages";
import { assertHermesSupport } from "./hermes-support";
import { assertPackagesListed } from "./licenses/license-data";
import { runTool } from "./run-tool";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "hermesc/osx-bin/hermesc",
  linux: "hermesc/linux64-bin/hermesc",
  win32: "hermesc/win64-bin/hermesc.exe"
};

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

function runReactNativeScript(scriptPath: string, args: string[]) {
  runTool(
    process.execPath,
    [resolvePackageFile("react-native", scriptPath), ...args],
    MOBILE_DIRECTORY
  );
}

function runCodegen(platform: string, outputDirectory: string) {
  runReactNativeScript("scripts/generate-codegen-artifacts.js", [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`
  ]);
}

function runMetro(platform: string, bundlePath: string) {
  runReactNativeScript("cli.js", [
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.ts",
    "--dev=false",
    // As in the Gradle and Xcode builds: bytecode gains nothing from minification.
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`
  ]);
}

/** Also writes `${bytecodePath}.map`, which maps bytecode offsets to the TypeScript source. */
function compileBytecode(bundlePath: string, bytecodePath: string) {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(
      `hermesc has no binary for platform "${process.platform}".`
    );
  }
  runTool(resolvePackageFile("hermes-compiler", hermescPath), [
    "-O",
    "-w",
    "-emit-binary",
    "-output-source-map",
    "-out",
    bytecodePath,
    bundlePath
  ]);
  runReactNativeScript("scripts/compose-source-maps.js", [
    `${bundlePath}.map`,
    `${bytecodePath}.map`,
    "-o",
    `${bytecodePath}.map`
  ]);
}

function buildPlatform(platform: string) {
  const outputDirectory = path.join(ROOT_DIRECTORY, "build", platform);
  const bundlePath = path.join(outputDirectory, "index.bundle");
  const bytecodePath = path.join(outputDirectory, "index.hbc");
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  console.log(`Bundling ${platform}…`);
  runCodegen(platform, path.join(outputDirectory, "codegen"));
  runMetro(platform, bundlePath);
  const sections = readBundleSections(bundlePath);
  const sourcePaths = sections.map(section => section.sourcePath);
  assertNoToolingSources(sourcePaths, ROOT_DIRECTORY);
  assertPackagesListed(sourcePaths, licenseData);
  assertPackagesDeferred(sections);
  assertHermesSupport(sections);
  compileBytecode(bundlePath, bytecodePath);

  const byteCount = statSync(bytecodePath).size.toLocaleString("en");
  console.log(
    `${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${byteCount} bytes of Hermes bytecode, ` +
      `${sourcePaths.length} modules, none from dev/ or test/`
  );
}

buildPlatform("android");
buildPlatform("ios");
