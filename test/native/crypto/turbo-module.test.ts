import path from "node:path";
import { generateNativeSources } from "../../../scripts/crypto/native-sources";
import { runTool } from "../../../scripts/run-tool";
import { createTemporaryDirectory } from "../../crypto/temporary-directory";
import {
  CPP_DIRECTORY,
  CPP_FLAGS,
  listSourceFiles,
  runClang
} from "./compiler";

const REACT_NATIVE_DIRECTORY = path.dirname(
  require.resolve("react-native/package.json")
);
const REACT_NATIVE_INCLUDES = [
  "",
  "callinvoker",
  "jsi",
  "react/nativemodule/core"
];

/** Runs the two codegen commands of the Gradle build, and returns the directory of AppSpecsJSI.h. */
function generateSpecHeader(): string {
  const outputDirectory = createTemporaryDirectory();
  const schemaPath = path.join(outputDirectory, "schema.json");
  runTool(process.execPath, [
    require.resolve("@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js"),
    schemaPath,
    path.join(CPP_DIRECTORY, "../specs/NativeMatrixCrypto.ts")
  ]);
  runTool(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, "scripts/generate-specs-cli.js"),
    "--platform=android",
    "--libraryName=AppSpecs",
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`
  ]);
  return path.join(outputDirectory, "jni/react/renderer/components/AppSpecs");
}

test("the TurboModule compiles against React Native's headers and its generated spec", async () => {
  generateNativeSources();
  const includeDirectories = [
    generateSpecHeader(),
    path.join(__dirname, "folly-stub"),
    ...REACT_NATIVE_INCLUDES.map(directory =>
      path.join(REACT_NATIVE_DIRECTORY, "ReactCommon", directory)
    )
  ];
  const sourcePaths = ["", "android", "generated", "wasm"].flatMap(directory =>
    listSourceFiles(path.join(CPP_DIRECTORY, directory), ".cpp")
  );

  const diagnostics = await runClang([
    ...CPP_FLAGS,
    "-fsyntax-only",
    ...includeDirectories.flatMap(directory => ["-isystem", directory]),
    ...sourcePaths
  ]);

  expect(diagnostics).toBe("");
});
