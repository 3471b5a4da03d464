import { StyleSheet } from "react-native";
import { Video } from "react-native-video";
import type { VideoPlayerProps } from "./types";

export function VideoPlayer({ uri, autoplay, onError }: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      controls
      paused={!autoplay}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
