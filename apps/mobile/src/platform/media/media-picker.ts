import {
  errorCodes,
  isErrorWithCode,
  pick
} from "@react-native-documents/picker";
import type { PickedFile } from "@sheaf/core/media";
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse
} from "react-native-image-picker";
import { createPickedFile } from "./picked-file";
import type { MediaPicker } from "./types";

const MAX_SELECTION_COUNT = 30;

function readAssets({
  assets = [],
  errorCode,
  errorMessage
}: ImagePickerResponse): PickedFile[] {
  if (errorCode)
    throw new Error(
      `The image picker failed with errorCode ${errorCode}: ${errorMessage}`
    );
  return assets.flatMap(({ uri, fileName, type, fileSize, duration }) =>
    uri
      ? {
          ...createPickedFile({ uri, name: fileName, type, size: fileSize }),
          durationMs: duration && duration * 1000
        }
      : []
  );
}

export const mediaPicker: MediaPicker = {
  // The system's picker needs no permission.
  pickFromLibrary: () =>
    launchImageLibrary({
      mediaType: "mixed",
      selectionLimit: MAX_SELECTION_COUNT,
      // H.264 in MP4, which every network accepts.
      assetRepresentationMode: "compatible",
      formatAsMp4: true
    }).then(readAssets),

  captureMedia: mediaType =>
    launchCamera({ mediaType, videoQuality: "high", formatAsMp4: true }).then(
      readAssets
    ),

  async pickDocuments() {
    try {
      const documents = await pick({ allowMultiSelection: true });
      return documents.map(createPickedFile);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return [];
      throw error;
    }
  }
};
