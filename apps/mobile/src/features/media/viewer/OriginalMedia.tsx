import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useIsUnlocked, usePlatform, useSession } from "../../../app/hooks";
import { createThemedStyles, radii } from "../../../theme";
import { MediaProblemView } from "../MediaProblemView";
import { TransferButton } from "../TransferButton";
import { useDownloadProblem } from "../useDownloadProblem";
import { useMediaFile } from "../useMediaFile";
import { ZoomableImage, type ImageGestureProps } from "./ZoomableImage";

interface OriginalMediaProps extends ImageGestureProps {
  message: AttachmentMessage;
}

/** Downloads a photo or video at its full size and shows it. */
export function OriginalMedia({
  message,
  ...gestureProps
}: OriginalMediaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoPlayer } = usePlatform();
  const { media } = useSession();
  const { source, width, height } = message.details;
  const { data: uri, error, refetch } = useMediaFile(source);
  const isUnlocked = useIsUnlocked();
  const problem = useDownloadProblem(error);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const handleError = () => setUndecodableUri(uri);

  if (!uri) {
    return problem ? (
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
    );
  }
  if (uri === undecodableUri) {
    return (
      <View style={styles.problem}>
        <MediaProblemView problem="undecodable" />
      </View>
    );
  }
  if (message.kind === "video") {
    return (
      <View style={styles.player}>
        <VideoPlayer uri={uri} autoplay={isUnlocked} onError={handleError} />
      </View>
    );
  }
  return (
    <ZoomableImage
      uri={uri}
      imageSize={width && height ? { width, height } : null}
      label={message.body || t("media.photo")}
      onError={handleError}
      {...gestureProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: {
    flex: 1,
    alignSelf: "stretch",
    backgroundColor: colors.mediaBackground
  },
  problem: { borderRadius: radii.card, backgroundColor: colors.cardBackground }
}));
