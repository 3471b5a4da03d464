import type { SentenceModel } from "@sheaf/core/search";
import modelUrl from "@sheaf/mobile/assets/models/search/use-lite.tflite?url";
import vocabularyUrl from "@sheaf/mobile/assets/models/search/vocabulary.json?url";
import runtimeScriptUrl from "@litertjs/core/wasm/litert_wasm_compat_internal.js?url";
import runtimeWasmUrl from "@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url";
import axios from "axios";
import {
  compileSearchModel,
  loadRuntime
} from "../../test/search/litert-model";

export async function loadSearchModel(): Promise<SentenceModel> {
  const [model, vocabulary] = await Promise.all([
    axios.get<ArrayBuffer>(modelUrl, { responseType: "arraybuffer" }),
    axios.get<unknown>(vocabularyUrl)
  ]);
  // Chromium logs a warning when the runtime asks for a GPU adapter and there is none.
  Reflect.deleteProperty(Navigator.prototype, "gpu");
  await loadRuntime(runtimeScriptUrl, runtimeWasmUrl);
  return compileSearchModel(new Uint8Array(model.data), vocabulary.data);
}
