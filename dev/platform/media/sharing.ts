import { createObservable, type MutableObservable } from "@sheaf/core/runtime";
import type {
  IncomingShare,
  Sharing
} from "@sheaf/mobile/src/platform/media/types";
import { convertFileList } from "./media-picker";

async function downloadFile({
  uri,
  fileName
}: {
  uri: string;
  fileName: string;
}) {
  Object.assign(document.createElement("a"), {
    href: uri,
    download: fileName
  }).click();
}

/** Files leave the preview as downloads, and text through the clipboard. */
export const sharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  shareFile: downloadFile,
  openFile: downloadFile,
  saveToLibrary: (uri, mediaType) => downloadFile({ uri, fileName: mediaType })
};

/** Dropping text or files on the page stands in for another app's share sheet. */
export function createIncomingShare(): MutableObservable<IncomingShare | null> {
  const incomingShare = createObservable<IncomingShare | null>(null);
  addEventListener("dragover", event => event.preventDefault());
  addEventListener("drop", event => {
    event.preventDefault();
    incomingShare.setValue({
      text: event.dataTransfer?.getData("text/plain") ?? "",
      files: convertFileList(event.dataTransfer?.files)
    });
  });
  return incomingShare;
}
