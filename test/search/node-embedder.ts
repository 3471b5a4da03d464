import { readFileSync } from "node:fs";
import path from "node:path";
import { compileFunction } from "node:vm";
import { createSentenceEmbedder } from "@sheaf/core/search";
import { compileSearchModel, loadRuntime } from "./litert-model";

const MODEL_DIRECTORY = path.join(
  __dirname,
  "../../apps/mobile/assets/models/search"
);
const RUNTIME_SCRIPT_PATH =
  require.resolve("@litertjs/core/wasm/litert_wasm_compat_internal.js");

/** Stands in for a worker's `importScripts`. `require` rejects the script, a UMD file in an ES module package. */
function importRuntimeScript(scriptPath: string) {
  const source = `${readFileSync(scriptPath, "utf8")}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ["require", "__dirname"]);
  Object.assign(globalThis, {
    ModuleFactory: runScript(require, path.dirname(scriptPath))
  });
}

export function readVocabulary(): [string, number][] {
  return JSON.parse(
    readFileSync(path.join(MODEL_DIRECTORY, "vocabulary.json"), "utf8")
  );
}

/** The real model. There is one instance, because LiteRT can be loaded only once. */
export const nodeEmbedder = createSentenceEmbedder(async () => {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: importRuntimeScript
  });
  try {
    await loadRuntime(
      RUNTIME_SCRIPT_PATH,
      RUNTIME_SCRIPT_PATH.replace(/js$/, "wasm")
    );
  } finally {
    Reflect.deleteProperty(globalThis, "importScripts");
  }
  return compileSearchModel(
    new Uint8Array(readFileSync(path.join(MODEL_DIRECTORY, "use-lite.tflite"))),
    readVocabulary()
  );
});
