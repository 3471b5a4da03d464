import type { PickedFile } from "@sheaf/core/media";
import type { MutableObservable } from "@sheaf/core/runtime";
import type { ComponentType } from "react";

export type MediaType = "photo" | "video";

/** Each method resolves with no files if the user cancels. */
export interface MediaPicker {
  pickFromLibrary: () => Promise<PickedFile[]>;
  /** Needs the `camera` permission. */
  captureMedia: (mediaType: MediaType) => Promise<PickedFile[]>;
  pickDocuments: () => Promise<PickedFile[]>;
}

export interface ExportedFile {
  uri: string;
  mimeType: string;
  /** For display only. */
  fileName: string;
}

/** Dismissing the system's sheet is not an error. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: ExportedFile) => Promise<void>;
  /** Shows the file in the system's viewer, or the share sheet if nothing can show it. */
  openFile: (file: ExportedFile) => Promise<void>;
  /** Needs the `photos` permission. */
  saveToLibrary: (uri: string, mediaType: MediaType) => Promise<void>;
}

/** What another app has shared with this one. */
export interface IncomingShare {
  text: string;
  files: PickedFile[];
}

export interface VideoPlayerProps {
  uri: string;
  autoplay: boolean;
  onError: () => void;
}

export interface MediaCapabilities {
  mediaPicker: MediaPicker;
  sharing: Sharing;
  /** Holds a share, also while signed out, until the app takes it and sets null. */
  incomingShare: MutableObservable<IncomingShare | null>;
  /** Fills its parent, and has the system's playback controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
