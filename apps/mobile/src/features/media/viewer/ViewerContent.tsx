import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import { pressedStyle, spacing } from "../../../theme";
import { PlayCircle } from "../PlayCircle";
import { usePreviewFile } from "../useMediaFile";
import { OriginalMedia } from "./OriginalMedia";
import type { ImageGestureProps } from "./ZoomableImage";

interface ViewerContentProps extends ImageGestureProps {
  message: AttachmentMessage;
  isCurrent: boolean;
}

/** A preview and its caption. On the current page, the original covers the preview. */
export function ViewerContent({
  message,
  isCurrent,
  ...gestureProps
}: ViewerContentProps) {
  const { t } = useTranslation();
  const { data: previewUri } = usePreviewFile(message.details.preview);
  // Paging past a video must not download it, so only the one that the user opened starts by itself.
  const [isPlayRequested, setIsPlayRequested] = useState(isCurrent);
  const needsPlayRequest = message.kind === "video" && !isPlayRequested;

  return (
    <>
      <View style={styles.stage}>
        {previewUri && (
          <Image
            source={{ uri: previewUri }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        )}
        {needsPlayRequest && (
          <Pressable
            role="button"
            aria-label={t("media.playVideo")}
            disabled={!isCurrent}
            onPress={() => setIsPlayRequested(true)}
            style={({ pressed }) => pressed && pressedStyle}
          >
            <PlayCircle />
          </Pressable>
        )}
        {isCurrent && !needsPlayRequest && (
          <OriginalMedia message={message} {...gestureProps} />
        )}
      </View>
      {message.details.hasCaption && (
        <ScrollView style={styles.caption}>
          <Text color="onMedia" align="center" style={styles.captionText}>
            {message.body}
          </Text>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden"
  },
  caption: { flexGrow: 0, maxHeight: "20%" },
  captionText: { padding: spacing.lg }
});
