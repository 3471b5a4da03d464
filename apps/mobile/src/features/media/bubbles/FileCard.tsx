import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, Text } from "../../../components/ui";
import { formatFileSize } from "../../../i18n/file-size";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  pressedStyle,
  radii,
  spacing,
  type ColorToken
} from "../../../theme";
import { LONG_PRESS_DELAY_MS } from "../../thread/message-handlers";
import { describeFile, getFileIcon } from "../media-labels";
import { TransferButton } from "../TransferButton";
import { useTransferProgress } from "../useMediaFile";
import { CancelUploadButton, isUploading } from "./UploadControls";
import { useOpenFile } from "./useOpenFile";

interface FileCardProps {
  message: AttachmentMessage;
  secondaryColor?: ColorToken;
  onLongPress?: () => void;
}

/** Downloads the file on a tap, then opens it. */
export function FileCard({
  message,
  secondaryColor = "textSecondary",
  onLongPress
}: FileCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { details } = message;
  const { openFile, cancelDownload, isDownloading, problem } =
    useOpenFile(details);
  const fraction = useTransferProgress(details.source);
  const fileName = details.fileName || t("media.unnamedFile");

  function describeStatus() {
    if (problem) return t(`media.transfer.${problem}`);
    if (fraction === 0 || details.sizeBytes === null)
      return describeFile(details);
    return t("media.transfer.progress", {
      transferred: formatFileSize(Math.round(fraction * details.sizeBytes)),
      total: formatFileSize(details.sizeBytes)
    });
  }

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={t("media.openFile", { fileName })}
        accessibilityHint={describeStatus()}
        aria-busy={isDownloading}
        onPress={openFile}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.file, pressed && pressedStyle]}
      >
        <View style={styles.tile}>
          <Icon
            name={getFileIcon(details.mimeType)}
            size={iconSizes.bar}
            color="onPrimary"
          />
        </View>
        <View style={styles.lines}>
          <Text variant="snippet" weight="600" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" weight="400" color={secondaryColor}>
            {describeStatus()}
          </Text>
        </View>
      </Pressable>
      {isUploading(message) ? (
        <CancelUploadButton message={message} />
      ) : (
        isDownloading && (
          <TransferButton
            source={details.source}
            label={t("media.transfer.cancelDownload")}
            onCancel={cancelDownload}
          />
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  file: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.primary
  },
  lines: { flex: 1, gap: spacing.xxs }
}));
