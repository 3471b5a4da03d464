import type { VideoPlayerProps } from "@sheaf/mobile/src/platform/media/types";

export function VideoPlayer({ uri, autoplay, onError }: VideoPlayerProps) {
  return (
    <video
      src={uri}
      controls
      autoPlay={autoplay}
      onError={onError}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}
