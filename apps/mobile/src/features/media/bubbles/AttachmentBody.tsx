import type { AttachmentMessage } from "@sheaf/core/attachments";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import { getBubbleColors } from "../../thread/bubble-colors";
import { getBubbleFrame } from "../../thread/bubble-frame";
import { useMessageHandlers } from "../../thread/message-handlers";
import type { MessageBodyProps } from "../../thread/MessageBody";
import { MessageFooter } from "../../thread/MessageFooter";
import { MessageText } from "../../thread/text/MessageText";
import { getPhotoSize, STICKER_SIZE } from "../media-layout";
import { MediaPill } from "../MediaPill";
import { FileCard } from "./FileCard";
import { PictureFrame } from "./PictureFrame";
import { UploadLimitNote } from "./UploadControls";

type AttachmentBodyProps = MessageBodyProps & { message: AttachmentMessage };

function PictureBody(props: AttachmentBodyProps) {
  const { message } = props;
  const { openActions } = useMessageHandlers();
  const isSticker = message.kind === "sticker";
  const size = isSticker ? STICKER_SIZE : getPhotoSize(message.details);
  // A sticker's `body` describes it.
  const showsCaption = message.details.hasCaption && !isSticker;
  return (
    <View style={[styles.picture, { width: size.width }]}>
      <PictureFrame
        message={message}
        size={size}
        onLongPress={() => openActions(message)}
      >
        {!showsCaption && (
          <MediaPill corner="bottomRight">
            <MessageFooter {...props} color="onMedia" />
          </MediaPill>
        )}
      </PictureFrame>
      <UploadLimitNote message={message} style={styles.caption} />
      {showsCaption && (
        <View style={styles.caption}>
          <MessageText {...props} />
        </View>
      )}
    </View>
  );
}

function FileBody(props: AttachmentBodyProps) {
  const { message } = props;
  const { openActions } = useMessageHandlers();
  return (
    <View style={styles.file}>
      <FileCard
        message={message}
        secondaryColor={getBubbleColors(message.direction).secondary}
        onLongPress={() => openActions(message)}
      />
      <UploadLimitNote message={message} />
      {message.details.hasCaption ? (
        <MessageText {...props} />
      ) : (
        <View style={styles.footer}>
          <MessageFooter {...props} />
        </View>
      )}
    </View>
  );
}

export function AttachmentBody(props: AttachmentBodyProps) {
  const Body =
    getBubbleFrame(props.message) === "padded" ? FileBody : PictureBody;
  // The key keeps a picture or download from passing to the next message of a recycled row.
  return <Body key={props.message.key} {...props} />;
}

const styles = StyleSheet.create({
  picture: { maxWidth: "100%" },
  caption: {
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xsPlus
  },
  file: {
    width: 240,
    maxWidth: "100%",
    gap: spacing.xxs,
    paddingTop: spacing.xxs
  },
  footer: { alignItems: "flex-end" }
});
