import type { MediaPlatform } from "@sheaf/core/media";
import type { Logger } from "@sheaf/core/runtime";
import { createHash } from "react-native-quick-crypto";
import { mediaStore } from "./media-store";
import { createIncomingShare } from "./incoming-share";
import { mediaEncoder } from "./media-encoder";
import { mediaPicker } from "./media-picker";
import { sharing } from "./sharing";
import type { MediaCapabilities } from "./types";
import { VideoPlayer } from "./VideoPlayer";

export function createNativeMedia(
  logger: Logger
): MediaPlatform & MediaCapabilities {
  return {
    createSha256: () => createHash("sha256"),
    incomingShare: createIncomingShare(logger),
    mediaEncoder,
    mediaPicker,
    mediaStore,
    sharing,
    VideoPlayer
  };
}
