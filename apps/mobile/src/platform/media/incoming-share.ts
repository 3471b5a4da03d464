import { stat } from "@dr.pogodin/react-native-fs";
import {
  createObservable,
  type Logger,
  type MutableObservable
} from "@sheaf/core/runtime";
import { AppState, Linking, Platform } from "react-native";
import NativeIncomingShare from "../../../specs/NativeIncomingShare";
import {
  convertUriToPath,
  IOS_INBOX_DIRECTORY,
  isInDirectory
} from "./media-directories";
import { createPickedFile } from "./picked-file";
import type { IncomingShare } from "./types";

type ShareListener = (share: Promise<IncomingShare | null>) => void;

async function takeShareIntent(): Promise<IncomingShare | null> {
  const share = await NativeIncomingShare?.takeShare();
  return share
    ? { text: share.text, files: share.files.map(createPickedFile) }
    : null;
}

/** Android resumes the activity after it delivers an intent. */
function watchShareIntents(onShare: ShareListener): void {
  onShare(takeShareIntent());
  AppState.addEventListener("change", state => {
    if (state === "active") onShare(takeShareIntent());
  });
}

/** Only the system's copy is accepted, so that a URL cannot name one of the app's own files. */
async function readOpenedFile(
  url: string | null | undefined
): Promise<IncomingShare | null> {
  if (!url || !isInDirectory(url, IOS_INBOX_DIRECTORY)) return null;
  const path = convertUriToPath(url);
  const name = path.split("/").at(-1);
  const { size } = await stat(path);
  return { text: "", files: [createPickedFile({ uri: url, name, size })] };
}

function watchOpenedFiles(onShare: ShareListener): void {
  onShare(Linking.getInitialURL().then(readOpenedFile));
  Linking.addEventListener("url", ({ url }) => onShare(readOpenedFile(url)));
}

export function createIncomingShare(
  logger: Logger
): MutableObservable<IncomingShare | null> {
  const incomingShare = createObservable<IncomingShare | null>(null);
  const watchShares =
    Platform.OS === "ios" ? watchOpenedFiles : watchShareIntents;
  watchShares(pendingShare => {
    pendingShare.then(
      share => {
        if (share && (share.text.trim() !== "" || share.files.length > 0))
          incomingShare.setValue(share);
      },
      (error: unknown) => logger.error("share.readFailed", error)
    );
  });
  return incomingShare;
}
