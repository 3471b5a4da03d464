import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { File } from "expo-file-system";
import Share from "react-native-share";
import type { ExportedFile, Sharing } from "./types";

async function shareFile({ uri, mimeType, fileName }: ExportedFile) {
  await Share.open({
    url: uri,
    type: mimeType,
    subject: fileName,
    failOnCancel: false
  });
}

export const sharing: Sharing = {
  shareFile,

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async openFile(exportedFile) {
    const { uri, mimeType, fileName } = exportedFile;
    const file = new File(uri);
    if (await file.canPreview({ mimeType }))
      await file.preview({ mimeType, title: fileName });
    else await shareFile(exportedFile);
  },

  async saveToLibrary(uri, mediaType) {
    await CameraRoll.saveAsset(uri, { type: mediaType });
  }
};
