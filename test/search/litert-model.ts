import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";
import { systemClock } from "@sheaf/core/runtime";
import type { SentenceModel } from "@sheaf/core/search";

export async function loadRuntime(
  scriptPath: string,
  wasmPath: string
): Promise<void> {
  // Emscripten's options. The runtime prints its start-up notes as errors; a failure still throws.
  Object.assign(globalThis, {
    Module: { locateFile: () => wasmPath, printErr: () => {} }
  });
  // It also warns if WebGPU is missing, although the model does not use it.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(scriptPath);
  } finally {
    console.warn = warn;
  }
}

/** The app's model on LiteRT's WebAssembly runtime. Call `loadRuntime` first. */
export async function compileSearchModel(
  modelBytes: Uint8Array,
  vocabulary: unknown
): Promise<SentenceModel> {
  const model = await loadAndCompile(modelBytes, { accelerator: "wasm" });
  return {
    vocabulary,
    async runModel(tokenIds, tokenMask) {
      // This runtime blocks its thread, whereas the phone's has one of its own.
      await systemClock.waitFor(0);
      const inputs = [tokenIds, tokenMask].map(
        values => new Tensor(values, [1, values.length])
      );
      const outputs = await model.run(inputs);
      const vector = Float32Array.from(outputs[0]?.toTypedArray() ?? []);
      for (const tensor of [...inputs, ...outputs]) tensor.delete();
      return vector;
    }
  };
}
