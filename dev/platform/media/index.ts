import { sha256 } from "@noble/hashes/sha2.js";
import type { MediaPlatform } from "@sheaf/core/media";
import type { MediaCapabilities } from "@sheaf/mobile/src/platform/media/types";
import { mediaEncoder } from "./media-encoder";
import { mediaPicker } from "./media-picker";
import { createMediaStore } from "./media-store";
import { createIncomingShare, sharing } from "./sharing";
import { VideoPlayer } from "./VideoPlayer";

export function createBrowserMedia(): MediaPlatform & MediaCapabilities {
  return {
    createSha256: () => sha256.create(),
    incomingShare: createIncomingShare(),
    mediaEncoder,
    mediaPicker,
    mediaStore: createMediaStore(),
    sharing,
    VideoPlayer
  };
}
