import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  type SharedValue
} from "react-native-reanimated";
import { IconButton } from "../../../components/ui";
import { spacing } from "../../../theme";
import { usePagingGesture } from "./usePagingGesture";
import type { PageDirection, ViewerPage } from "./useViewerPage";
import { ViewerContent } from "./ViewerContent";

interface SlideProps {
  index: number;
  scrollIndex: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Slide({ index, scrollIndex, isCurrent, children }: SlideProps) {
  const { width } = useWindowDimensions();
  const slideWidth = width + spacing.lg;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollIndex.get()) * slideWidth }]
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface MediaPagerProps {
  page: ViewerPage;
  onChangePage: (direction: PageDirection) => void;
  onDismiss: () => void;
}

/** The zoom library's `Gallery` does not fit: its gesture layer would cover a video's controls. */
export function MediaPager({ page, onChangePage, onDismiss }: MediaPagerProps) {
  const { t } = useTranslation();
  const { index, message, previous, next } = page;
  const [isZoomed, setIsZoomed] = useState(false);
  const { gesture, scrollIndex } = usePagingGesture({
    page,
    enabled: !isZoomed,
    onChangePage
  });

  function handleButtonPress(direction: PageDirection) {
    setIsZoomed(false);
    onChangePage(direction);
  }

  const slides = [previous, message, next].map(
    (slideMessage, slideOffset) =>
      slideMessage && (
        <Slide
          key={slideMessage.key}
          index={index - 1 + slideOffset}
          scrollIndex={scrollIndex}
          isCurrent={slideMessage === message}
        >
          <ViewerContent
            message={slideMessage}
            isCurrent={slideMessage === message}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onDismiss={onDismiss}
          />
        </Slide>
      )
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.slides}>
          {slides}
        </View>
      </GestureDetector>
      {(previous ?? next) && (
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            color="onMedia"
            label={t("media.viewer.previous")}
            disabled={!previous}
            onPress={() => handleButtonPress("previous")}
          />
          <IconButton
            icon="chevron-forward"
            color="onMedia"
            label={t("media.viewer.next")}
            disabled={!next}
            onPress={() => handleButtonPress("next")}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slides: { flex: 1, overflow: "hidden" },
  buttons: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xxl,
    paddingVertical: spacing.xs
  }
});
