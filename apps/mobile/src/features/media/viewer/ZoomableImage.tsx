import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import { fitSize, type Size } from "../media-layout";

const MAX_SCALE = 5;

interface ZoomableImageProps {
  uri: string;
  /** Null if the event does not state it. */
  imageSize: Size | null;
  label: string;
  onError: () => void;
}

/** Zooms on a pinch or a double tap. */
export function ZoomableImage({
  uri,
  imageSize,
  label,
  onError
}: ZoomableImageProps) {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      onLayout={event => setBounds(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <ResumableZoom maxScale={MAX_SCALE} extendGestures>
        <Image
          source={{ uri }}
          accessible
          aria-label={label}
          resizeMode="contain"
          // Android would decode at the view's size, which blurs a zoomed image.
          resizeMethod="scale"
          accessibilityIgnoresInvertColors
          onError={onError}
          style={
            imageSize
              ? fitSize(imageSize, bounds)
              : { width: bounds.width, height: bounds.height }
          }
        />
      </ResumableZoom>
    </View>
  );
}
