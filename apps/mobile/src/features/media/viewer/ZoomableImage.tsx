import { useRef, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { scheduleOnRN } from "react-native-worklets";
import {
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection
} from "react-native-zoom-toolkit";
import { fitSize, type Size } from "../media-layout";

const MAX_SCALE = 5;

interface ZoomableImageProps {
  uri: string;
  /** Null if the event does not state it. */
  imageSize: Size | null;
  label: string;
  onError: () => void;
  /** Called for a downward swipe while the image is not zoomed. */
  onDismiss: () => void;
}

/** Zooms on a pinch or a double tap. */
export function ZoomableImage({
  uri,
  imageSize,
  label,
  onError,
  onDismiss
}: ZoomableImageProps) {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function dismissUnlessZoomed() {
    if (zoomRef.current?.getState().scale === 1) onDismiss();
  }

  function handleSwipe(direction: SwipeDirection) {
    "worklet";
    if (direction === "down") scheduleOnRN(dismissUnlessZoomed);
  }

  return (
    <View
      onLayout={event => setBounds(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        extendGestures
        onSwipe={handleSwipe}
      >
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
