import { useTranslation } from "react-i18next";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { Text } from "../../components/ui";
import { pressedStyle, radii, shadows, spacing, useTheme } from "../../theme";
import { getBubbleColors } from "./bubble-colors";
import { getBubbleFrame, hasControls } from "./bubble-frame";
import { LONG_PRESS_DELAY_MS, useMessageHandlers } from "./message-handlers";
import { getAccessibilityLabel } from "./message-summary";
import { MessageBody, type MessageBodyProps } from "./MessageBody";
import { QuoteCard } from "./QuoteCard";

const MAX_BUBBLE_WIDTH = 520;

interface MessageBubbleProps extends MessageBodyProps {
  showsSender: boolean;
}

export function MessageBubble({
  showsSender,
  ...bodyProps
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openActions, jumpToMessage } = useMessageHandlers();
  const { message } = bodyProps;
  const { replyTo } = message;
  const bubbleColors = getBubbleColors(message.direction);
  const hasHeader = showsSender || replyTo !== null;
  const frame = getBubbleFrame(message);
  const isSingleElement = !hasControls(message);
  const accessibilityLabel = getAccessibilityLabel(message);

  return (
    <Pressable
      accessible={isSingleElement}
      aria-label={accessibilityLabel}
      accessibilityActions={[
        { name: "longpress", label: t("thread.actions.open") }
      ]}
      onAccessibilityAction={() => openActions(message)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => openActions(message)}
      style={({ pressed }) => [
        styles.bubble,
        (frame !== "none" || hasHeader) && {
          backgroundColor: colors[bubbleColors.background],
          boxShadow: shadows.bubble
        },
        pressed && pressedStyle
      ]}
    >
      {/* Unlike TalkBack, VoiceOver cannot focus both a bubble and the controls inside it. */}
      {!isSingleElement && Platform.OS === "ios" && (
        <View
          accessible
          role="button"
          aria-label={t("thread.actions.open")}
          aria-valuetext={accessibilityLabel}
          onAccessibilityTap={() => openActions(message)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasHeader && (
        <View style={[styles.header, frame === "flush" && styles.flushHeader]}>
          {showsSender && (
            <Text
              variant="caption"
              weight="700"
              color="linkText"
              numberOfLines={1}
              style={styles.sender}
            >
              {message.senderName}
            </Text>
          )}
          {replyTo && (
            <Pressable
              role="button"
              aria-label={t("thread.actions.showOriginal")}
              delayLongPress={LONG_PRESS_DELAY_MS}
              onPress={() => jumpToMessage(replyTo.eventId)}
              onLongPress={() => openActions(message)}
              style={({ pressed }) => [styles.quote, pressed && pressedStyle]}
            >
              <QuoteCard
                message={replyTo.message}
                surfaceColors={bubbleColors}
              />
            </Pressable>
          )}
        </View>
      )}
      <View style={[styles[frame], hasHeader && styles.belowHeader]}>
        <MessageBody {...bodyProps} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: MAX_BUBBLE_WIDTH, borderRadius: radii.bubble },
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs
  },
  flushHeader: { paddingBottom: spacing.xxs },
  sender: { paddingHorizontal: spacing.xsPlus, paddingTop: spacing.xxs },
  quote: { marginBottom: spacing.xs },
  padded: {
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xsPlus
  },
  flush: { overflow: "hidden", borderRadius: radii.bubble },
  none: {},
  belowHeader: { paddingTop: 0 }
});
