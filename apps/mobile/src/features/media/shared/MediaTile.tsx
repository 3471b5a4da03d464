import { useNavigation } from "@react-navigation/native";
import type { AttachmentMessage } from "@sheaf/core/attachments";
import { Image, Pressable, StyleSheet, View } from "react-native";
import { Icon, SkeletonPulse } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  pressedStyle,
  radii,
  spacing
} from "../../../theme";
import { summarizeMessage } from "../../thread/message-summary";
import { getFileIcon } from "../media-labels";
import { VideoPill } from "../MediaPill";
import { usePreviewFile } from "../useMediaFile";

const SKELETON_ROW_COUNT = 3;

/** A square preview that opens the viewer. */
export function MediaTile({ message }: { message: AttachmentMessage }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { roomId, key: messageKey, details } = message;
  const { data: uri } = usePreviewFile(details.preview);
  return (
    <Pressable
      role="button"
      aria-label={summarizeMessage(message).text}
      onPress={() => navigation.navigate("MediaViewer", { roomId, messageKey })}
      style={({ pressed }) => [styles.tile, pressed && pressedStyle]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={getFileIcon(details.mimeType)} size={iconSizes.bar} />
      )}
      {message.kind === "video" && (
        <VideoPill durationMs={details.durationMs} />
      )}
    </Pressable>
  );
}

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  return (
    <SkeletonPulse style={styles.grid}>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <View
          key={index}
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
        >
          <View style={styles.tile} />
        </View>
      ))}
    </SkeletonPulse>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    aspectRatio: 1,
    margin: spacing.xxs,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.bubble,
    backgroundColor: colors.controlBackground
  }
}));
