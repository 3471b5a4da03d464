import { isActionApplicable } from "@sheaf/core/messages";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/ui";
import { avatarSizes, spacing } from "../../theme";
import { UndeliveredActions } from "../bridges/thread/UndeliveredActions";
import { SentLatePill } from "../scheduled/thread/SentLatePill";
import { MessageWarningPill } from "../security/MessageWarningPill";
import { FailedMessageActions } from "./FailedMessageActions";
import { useMessageHandlers } from "./message-handlers";
import { MessageBubble } from "./MessageBubble";
import { ReactionPills } from "./reactions/ReactionPills";
import { SwipeToReply } from "./SwipeToReply";
import type { MessageItem } from "./timeline-items";

interface MessageRowProps {
  item: MessageItem;
  isGroup: boolean;
}

export function MessageRow({ item, isGroup }: MessageRowProps) {
  const { startReply } = useMessageHandlers();
  const { message } = item;
  const { eventId, txnId, network, sendState, failedChange } = message;
  const isOutbound = message.direction === "outbound";
  const hasAvatarColumn = isGroup && !isOutbound;
  const showsSender = hasAvatarColumn && item.startsSenderRun;

  return (
    <View
      style={[
        styles.container,
        item.followsNetworkChange && styles.afterNetworkChange
      ]}
    >
      <SwipeToReply
        enabled={eventId !== null && isActionApplicable("reply", message)}
        onReply={() => startReply(message)}
      >
        <View style={[styles.row, isOutbound && styles.outboundRow]}>
          {hasAvatarColumn && (
            <View style={styles.avatarColumn}>
              {showsSender && (
                <Avatar
                  name={message.senderName}
                  colorKey={message.sender}
                  mxcUrl={message.senderAvatarUrl}
                  size={avatarSizes.sender}
                />
              )}
            </View>
          )}
          <View style={styles.bubbleColumn}>
            <MessageBubble
              message={message}
              showsNetworkName={item.showsNetworkName}
              showsSender={showsSender}
            />
            <ReactionPills message={message} />
          </View>
        </View>
      </SwipeToReply>
      {message.warning && (
        <View style={hasAvatarColumn && styles.besideAvatarColumn}>
          <MessageWarningPill message={message} />
        </View>
      )}
      {txnId !== null && <SentLatePill txnId={txnId} sentTs={message.ts} />}
      {/* The keys keep an open confirmation from passing to the next message of a recycled row. */}
      {sendState === "failed" && txnId !== null && (
        <FailedMessageActions
          key={txnId}
          txnId={txnId}
          action="send"
          network={network}
        />
      )}
      {failedChange && (
        <FailedMessageActions
          key={failedChange.txnId}
          {...failedChange}
          network={network}
        />
      )}
      {sendState === "undelivered" && eventId !== null && (
        <UndeliveredActions key={eventId} eventId={eventId} network={network} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.mdPlus,
    paddingBottom: spacing.xsPlus
  },
  afterNetworkChange: { paddingTop: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  outboundRow: { justifyContent: "flex-end" },
  avatarColumn: { width: avatarSizes.sender },
  besideAvatarColumn: { marginLeft: avatarSizes.sender + spacing.sm },
  bubbleColumn: { maxWidth: "78%" }
});
