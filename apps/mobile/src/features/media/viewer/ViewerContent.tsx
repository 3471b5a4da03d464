import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, View } from "react-native";
import { useIsUnlocked, usePlatform, useSession } from "../../../app/hooks";
import { createThemedStyles, radii } from "../../../theme";
import { MediaProblemView } from "../MediaProblemView";
import { TransferButton } from "../TransferButton";
import { useDownloadProblem } from "../useDownloadProblem";
import { useMediaFile, usePreviewFile } from "../useMediaFile";
import { ZoomableImage } from "./ZoomableImage";

interface ViewerContentProps {
  message: AttachmentMessage;
  onDismiss: () => void;
}

/** Shows the preview until the original has been downloaded. */
export function ViewerContent({ message, onDismiss }: ViewerContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoPlayer } = usePlatform();
  const { media } = useSession();
  const { source, preview, width, height } = message.details;
  const { data: previewUri } = usePreviewFile(preview);
  const { data: uri, error, refetch } = useMediaFile(source);
  const isUnlocked = useIsUnlocked();
  const problem = useDownloadProblem(error);
  const [undecodableUri, setUndecodableUri] = useState<string>();

  function renderOriginal(fileUri: string) {
    const handleError = () => setUndecodableUri(fileUri);
    if (fileUri === undecodableUri)
      return <MediaProblemView problem="undecodable" />;
    if (message.kind === "video")
      return (
        <VideoPlayer
          uri={fileUri}
          autoplay={isUnlocked}
          onError={handleError}
        />
      );
    return (
      <ZoomableImage
        uri={fileUri}
        imageSize={width && height ? { width, height } : null}
        label={message.body || t("media.photo")}
        onError={handleError}
        onDismiss={onDismiss}
      />
    );
  }

  if (uri) return <View style={styles.stage}>{renderOriginal(uri)}</View>;
  return (
    <View style={styles.stage}>
      {previewUri && (
        <Image
          source={{ uri: previewUri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {problem ? (
        <Pressable
          role="button"
          onPress={() => void refetch()}
          style={styles.problem}
        >
          <MediaProblemView problem={problem} />
        </Pressable>
      ) : (
        <TransferButton
          source={source}
          label={t("media.transfer.cancelDownload")}
          onCancel={() => media.cancelDownload(source)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden"
  },
  problem: { borderRadius: radii.card, backgroundColor: colors.cardBackground }
}));
