import type { PickedFile } from "@sheaf/core/media";
import { createPickedFile } from "@sheaf/mobile/src/platform/media/picked-file";
import type { MediaPicker } from "@sheaf/mobile/src/platform/media/types";

export function convertFileList(
  files: FileList | null | undefined
): PickedFile[] {
  return Array.from(files ?? [], file =>
    createPickedFile({
      uri: URL.createObjectURL(file),
      name: file.name,
      type: file.type,
      size: file.size
    })
  );
}

function openFileChooser(attributes: {
  accept?: string;
  multiple?: boolean;
}): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      ...attributes
    });
    input.onchange = () => resolve(convertFileList(input.files));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The browser's file chooser stands in for the library, the camera and the document picker. */
export const mediaPicker: MediaPicker = {
  pickFromLibrary: () =>
    openFileChooser({ accept: "image/*,video/*", multiple: true }),
  captureMedia: mediaType =>
    openFileChooser({ accept: mediaType === "photo" ? "image/*" : "video/*" }),
  pickDocuments: () => openFileChooser({ multiple: true })
};
