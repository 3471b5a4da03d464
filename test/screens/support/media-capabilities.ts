import { createObservable } from "@sheaf/core/runtime";
import type {
  IncomingShare,
  MediaCapabilities
} from "@sheaf/mobile/src/platform/media/types";
import { createElement } from "react";
import { View } from "react-native";

/** Every picker counts as cancelled until a test mocks its result. */
export function createFakeMediaCapabilities(): MediaCapabilities {
  return {
    mediaPicker: {
      pickFromLibrary: jest.fn(async () => []),
      captureMedia: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => [])
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      openFile: jest.fn(async () => {}),
      saveToLibrary: jest.fn(async () => {})
    },
    incomingShare: createObservable<IncomingShare | null>(null),
    VideoPlayer: props =>
      createElement(View, { testID: "video-player", ...props })
  };
}
