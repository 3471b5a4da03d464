import { isAttachmentMessage } from "@sheaf/core/attachments";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import type { MessageBodyProps } from "../MessageBody";
import { MessageFooter } from "../MessageFooter";
import { MessageText } from "../text/MessageText";

const CARD_WIDTH = 240;

/** The column of a poll, location or invite within its bubble, ending in any caption and the footer. */
export function CardFrame({
  children,
  ...bodyProps
}: MessageBodyProps & { children: ReactNode }) {
  const { message } = bodyProps;
  const hasCaption = isAttachmentMessage(message) && message.details.hasCaption;
  return (
    <View style={styles.frame}>
      {children}
      {hasCaption ? (
        <MessageText {...bodyProps} />
      ) : (
        <View style={styles.footer}>
          <MessageFooter {...bodyProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: CARD_WIDTH, maxWidth: "100%", paddingTop: spacing.xs },
  footer: { alignSelf: "flex-end", maxWidth: "100%" }
});
