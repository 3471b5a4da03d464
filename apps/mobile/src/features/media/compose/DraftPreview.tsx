import {
  getOutgoingKind,
  type OutgoingAttachment
} from "@sheaf/core/attachments";
import { useState } from "react";
import { Image, StyleSheet } from "react-native";
import { usePlatform } from "../../../app/hooks";
import { ScreenStateView } from "../../../components/ui";
import { describeFile, getFileIcon } from "../media-labels";

export function DraftPreview({ draft }: { draft: OutgoingAttachment }) {
  const { VideoPlayer } = usePlatform();
  const [isDecodable, setIsDecodable] = useState(true);
  const { file } = draft;
  const handleError = () => setIsDecodable(false);

  switch (isDecodable ? getOutgoingKind(draft) : "file") {
    case "image":
      return (
        <Image
          source={{ uri: file.uri }}
          accessible
          aria-label={file.fileName}
          resizeMode="contain"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      );
    case "video":
      return (
        <VideoPlayer uri={file.uri} autoplay={false} onError={handleError} />
      );
    case "file":
      return (
        <ScreenStateView
          icon={getFileIcon(file.mimeType)}
          title={file.fileName}
          description={describeFile(file)}
        />
      );
  }
}
