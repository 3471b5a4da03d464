import { useNavigation } from "@react-navigation/native";
import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, View } from "react-native";
import { Spinner } from "../../../components/ui";
import { createThemedStyles, pressedStyle, radii } from "../../../theme";
import { LONG_PRESS_DELAY_MS } from "../../thread/message-handlers";
import type { Size } from "../media-layout";
import { VideoPill } from "../MediaPill";
import { MediaProblemView } from "../MediaProblemView";
import { PlayCircle } from "../PlayCircle";
import { useDownloadProblem } from "../useDownloadProblem";
import { usePreviewFile } from "../useMediaFile";
import { CancelUploadButton, isUploading } from "./UploadControls";

interface PictureFrameProps {
  message: AttachmentMessage;
  size: Size;
  onLongPress: () => void;
  /** Drawn over the picture. */
  children: ReactNode;
}

/** A photo, video or sticker in a box that has its final size from the start. */
export function PictureFrame({
  message,
  size,
  onLongPress,
  children
}: PictureFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isDecodable, setIsDecodable] = useState(true);
  const { roomId, key: messageKey, kind, details } = message;
  const {
    data: uri,
    error,
    isLoading,
    refetch
  } = usePreviewFile(details.preview);
  const problem =
    useDownloadProblem(error) ?? (isDecodable ? null : "undecodable");
  const isVideo = kind === "video";

  function handlePress() {
    if (error) void refetch();
    // The original can be available although its thumbnail is not.
    const isRetryOnly =
      problem === "failed" && details.preview === details.source;
    if (!isRetryOnly)
      navigation.navigate("MediaViewer", { roomId, messageKey });
  }

  function renderStatus() {
    if (isUploading(message)) return null;
    if (isVideo) return <PlayCircle />;
    if (problem) return <MediaProblemView problem={problem} />;
    return isLoading && <Spinner />;
  }

  const isTransparent = kind === "sticker" && uri !== undefined && isDecodable;
  return (
    <View style={[styles.frame, size, !isTransparent && styles.placeholder]}>
      <Pressable
        role="button"
        aria-label={t(isVideo ? "media.playVideo" : "media.openPhoto")}
        accessibilityHint={problem ? t(`media.transfer.${problem}`) : undefined}
        onPress={handlePress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.picture,
          pressed && { opacity: pressedStyle.opacity }
        ]}
      >
        {uri && (
          <Image
            testID="attachment-preview"
            source={{ uri }}
            resizeMode={kind === "sticker" ? "contain" : "cover"}
            accessibilityIgnoresInvertColors
            onLoad={() => setIsDecodable(true)}
            onError={() => setIsDecodable(false)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {renderStatus()}
      </Pressable>
      {isUploading(message) && <CancelUploadButton message={message} />}
      {isVideo && <VideoPill durationMs={details.durationMs} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.bubble
  },
  placeholder: { backgroundColor: colors.controlBackground },
  picture: { alignItems: "center", justifyContent: "center" }
}));
