import { createHash } from "node:crypto";
import { existsSync, mkdirSync, renameSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";
import {
  GENERATED_DIRECTORY,
  generateNativeSources
} from "../../../scripts/crypto/native-sources";
import {
  CPP_DIRECTORY,
  CPP_FLAGS,
  listSourceFiles,
  runClang
} from "./compiler";

/** The exports of node-api/addon.cpp. */
export interface HostBinding {
  createInstance(imports: object): object;
  /** How many objects own the memory of the most recent instance; 0 once it is released. */
  getMemoryOwnerCount(): number;
}

const JOB_COUNT = 2;

// Phones use -O1, which takes five times as long to compile.
const C_FLAGS = [
  "-xc",
  "-O0",
  "-w",
  "-fPIC",
  "-fexceptions",
  "-fno-strict-aliasing",
  "-fvisibility=hidden"
];

const WASM_DIRECTORY = path.join(CPP_DIRECTORY, "wasm");
const NODE_API_DIRECTORY = path.join(__dirname, "node-api");
const NODE_INCLUDE_DIRECTORY = path.resolve(
  process.execPath,
  "../../include/node"
);

function getCacheDirectory(sourceHash: string): string {
  const cacheKey = createHash("sha256")
    .update([sourceHash, process.arch, ...C_FLAGS].join(" "))
    .digest("hex");
  const cacheRoot =
    process.env.XDG_CACHE_HOME ?? path.join(homedir(), ".cache");
  return path.join(cacheRoot, "sheaf/crypto-objects", cacheKey);
}

/** Compiles the C files of `sourceDirectory` that have no object in `outputDirectory`, and returns all object paths. */
async function compileObjects(
  sourceDirectory: string,
  outputDirectory: string
): Promise<string[]> {
  mkdirSync(outputDirectory, { recursive: true });
  const units = listSourceFiles(sourceDirectory, ".c").map(sourcePath => ({
    sourcePath,
    objectPath: path.join(outputDirectory, `${path.basename(sourcePath)}.o`)
  }));
  // The jobs share one iterator, so each unit is compiled once.
  const pendingUnits = units
    .filter(unit => !existsSync(unit.objectPath))
    .values();

  async function runJob() {
    for (const { sourcePath, objectPath } of pendingUnits) {
      const temporaryPath = `${objectPath}.${process.pid}`;
      await runClang([...C_FLAGS, "-c", sourcePath, "-o", temporaryPath]);
      renameSync(temporaryPath, objectPath);
    }
  }

  await Promise.all(Array.from({ length: JOB_COUNT }, runJob));
  return units.map(unit => unit.objectPath);
}

/** Compiles the phone's binding into a Node addon in `outputDirectory`, and returns the addon's path. */
export async function buildHostBinding(
  outputDirectory: string
): Promise<string> {
  const cacheDirectory = getCacheDirectory(generateNativeSources());
  const addonPath = path.join(outputDirectory, "binding.node");
  await runClang([
    ...CPP_FLAGS,
    ...["-shared", "-fPIC", "-fvisibility=hidden", "-o", addonPath],
    // Node provides the Node-API symbols when it loads the addon.
    ...(process.platform === "darwin" ? ["-undefined", "dynamic_lookup"] : []),
    ...[CPP_DIRECTORY, NODE_API_DIRECTORY, NODE_INCLUDE_DIRECTORY].map(
      directory => `-I${directory}`
    ),
    ...[WASM_DIRECTORY, GENERATED_DIRECTORY, NODE_API_DIRECTORY].flatMap(
      directory => listSourceFiles(directory, ".cpp")
    ),
    ...(await compileObjects(WASM_DIRECTORY, outputDirectory)),
    ...(await compileObjects(GENERATED_DIRECTORY, cacheDirectory))
  ]);
  return addonPath;
}
