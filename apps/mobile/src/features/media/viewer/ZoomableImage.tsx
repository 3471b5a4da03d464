import { useRef, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import {
  ResumableZoom,
  type ResumableZoomRefType
} from "react-native-zoom-toolkit";
import { darkTheme } from "../../../theme";
import { fitSize, type Size } from "../media-layout";

const MAX_ZOOM_FACTOR = 5;
const DISMISS_DISTANCE = 60;
const DISMISS_MAX_DRIFT = 40;

export interface ImageGestureProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Called for a downward swipe while the image is not zoomed. */
  onDismiss: () => void;
}

interface ZoomableImageProps extends ImageGestureProps {
  uri: string;
  /** Null if the event does not state it. */
  imageSize: Size | null;
  label: string;
  onError: () => void;
}

/** Zooms on a pinch or a double tap. It pans only while zoomed, which leaves swipes to the pager. */
export function ZoomableImage({
  uri,
  imageSize,
  label,
  isZoomed,
  onZoomChange,
  onError,
  onDismiss
}: ZoomableImageProps) {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const [isLoaded, setIsLoaded] = useState(false);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const dismissGesture = usePanGesture({
    enabled: !isZoomed,
    runOnJS: true,
    maxPointers: 1,
    activeOffsetY: DISMISS_DISTANCE,
    failOffsetX: [-DISMISS_MAX_DRIFT, DISMISS_MAX_DRIFT],
    onDeactivate: event => {
      if (!event.canceled && event.velocityY >= 0) onDismiss();
    }
  });

  function reportZoom() {
    if (zoomRef.current) onZoomChange(zoomRef.current.getState().scale > 1);
  }

  return (
    <GestureDetector gesture={dismissGesture}>
      <View
        collapsable={false}
        onLayout={event => setBounds(event.nativeEvent.layout)}
        style={[styles.container, isLoaded && styles.opaque]}
      >
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_ZOOM_FACTOR}
          extendGestures
          panEnabled={isZoomed}
          onGestureEnd={reportZoom}
        >
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            resizeMode="contain"
            // Android would decode at the view's size, which blurs a zoomed image.
            resizeMethod="scale"
            accessibilityIgnoresInvertColors
            onLoad={() => setIsLoaded(true)}
            onError={onError}
            style={
              imageSize
                ? fitSize(imageSize, bounds)
                : { width: bounds.width, height: bounds.height }
            }
          />
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: "stretch" },
  // Hides the preview behind the image.
  opaque: { backgroundColor: darkTheme.colors.mediaBackground }
});
