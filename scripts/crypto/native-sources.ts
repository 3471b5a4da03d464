import { createHash } from "node:crypto";
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync
} from "node:fs";
import path from "node:path";
import { runTool } from "../run-tool";
import { generateBindings } from "./bindings";
import { findWabt, type Wabt } from "./wabt";

export const GENERATED_DIRECTORY = path.resolve(
  __dirname,
  "../../apps/mobile/cpp/generated"
);

const WASM_PATH = path.resolve(
  require.resolve("@matrix-org/matrix-sdk-crypto-wasm"),
  "../pkg/matrix_sdk_crypto_wasm_bg.wasm"
);

const STAMP_FILE_NAME = "inputs.sha256";

/** The C code is split so that it compiles in parallel and in bounded memory. */
const C_FILE_COUNT = 16;

// Explicit bounds and depth checks replace wabt's default of guard pages and a
// process-wide SIGSEGV handler. Every build gets these through the header.
const RUNTIME_CONFIGURATION = `#define WASM_RT_USE_MMAP 0
#define WASM_RT_MEMCHECK_BOUNDS_CHECK 1
#define WASM_RT_MAX_CALL_STACK_DEPTH 2000
`;

function hashInputs(): string {
  const hash = createHash("sha256");
  for (const inputPath of [
    WASM_PATH,
    __filename,
    require.resolve("./bindings")
  ]) {
    hash.update(readFileSync(inputPath));
  }
  return hash.digest("hex");
}

function isUpToDate(inputHash: string): boolean {
  const stampPath = path.join(GENERATED_DIRECTORY, STAMP_FILE_NAME);
  return existsSync(stampPath) && readFileSync(stampPath, "utf8") === inputHash;
}

function writeSources(wabt: Wabt, outputDirectory: string): void {
  const getOutputPath = (fileName: string) =>
    path.join(outputDirectory, fileName);
  runTool(wabt.wasm2cPath, [
    WASM_PATH,
    "--module-name=sdk",
    `--num-outputs=${C_FILE_COUNT}`,
    `--output=${getOutputPath("matrix_sdk.c")}`
  ]);
  const runtimeHeader = readFileSync(wabt.runtimeHeaderPath, "utf8");
  writeFileSync(
    getOutputPath("wasm-rt.h"),
    RUNTIME_CONFIGURATION + runtimeHeader
  );
  const moduleHeader = readFileSync(getOutputPath("matrix_sdk.h"), "utf8");
  writeFileSync(getOutputPath("Bindings.cpp"), generateBindings(moduleHeader));
}

/**
 * Translates the SDK's WebAssembly module to C and writes its C++ bindings,
 * unless they are up to date. Returns the hash of the inputs.
 */
export function generateNativeSources(): string {
  const inputHash = hashInputs();
  if (isUpToDate(inputHash)) return inputHash;

  const wabt = findWabt(process.env.PATH ?? "");
  // Staged, because builds for several architectures can run this concurrently.
  const stagingDirectory = mkdtempSync(`${GENERATED_DIRECTORY}-`);
  try {
    writeSources(wabt, stagingDirectory);
    writeFileSync(path.join(stagingDirectory, STAMP_FILE_NAME), inputHash);
    if (!isUpToDate(inputHash)) {
      rmSync(GENERATED_DIRECTORY, { recursive: true, force: true });
      renameSync(stagingDirectory, GENERATED_DIRECTORY);
    }
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
  return inputHash;
}
