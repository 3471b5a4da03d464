import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
  readFile
} from "@dr.pogodin/react-native-fs";
import type { SentenceModel } from "@sheaf/core/search";
import { Platform } from "react-native";
import { loadTensorflowModel } from "react-native-fast-tflite";
import { deletePath } from "./file-system";

/** Gradle and Xcode both package assets/models/search under this name. */
const MODEL_DIRECTORY = "search";

/** An Android asset has no path inside the APK, so `read` gets a temporary copy. */
async function readBundledFile<Result>(
  fileName: string,
  read: (path: string) => Promise<Result>
): Promise<Result> {
  const assetPath = `${MODEL_DIRECTORY}/${fileName}`;
  if (Platform.OS === "ios") return read(`${MainBundlePath}/${assetPath}`);

  const copyPath = `${CachesDirectoryPath}/${fileName}`;
  try {
    await copyFileAssets(assetPath, copyPath);
    return await read(copyPath);
  } finally {
    await deletePath(copyPath);
  }
}

export async function loadSearchModel(): Promise<SentenceModel> {
  const vocabularyJson = await readBundledFile("vocabulary.json", readFile);
  // With `require()`, an Android release build would pass a resource name, which the library cannot open.
  const model = await readBundledFile("use-lite.tflite", path =>
    loadTensorflowModel({ url: `file://${encodeURI(path)}` }, [])
  );
  const inputTypes = model.inputs.map(input => input.dataType);

  return {
    vocabulary: JSON.parse(vocabularyJson),
    async runModel(tokenIds, tokenMask) {
      const [output] = await model.run(
        inputTypes.map(type => (type === "int32" ? tokenIds : tokenMask).buffer)
      );
      if (!output) throw new Error("model.run returned no output tensor");
      return new Float32Array(output);
    }
  };
}
