import type { Quote } from "@sheaf/core/messages";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "../../components/ui";
import { iconSizes, radii, spacing, useTheme } from "../../theme";
import { CARD_COLORS, type BubbleColors } from "./bubble-colors";
import { getSenderName, summarizeMessage } from "./message-summary";

interface QuoteCardProps {
  /** Null for a message that is not on this device yet. */
  message: Quote["message"];
  /** Defaults to the sender's name. */
  title?: string;
  /** Those of the surface behind the card. */
  surfaceColors?: BubbleColors;
}

/** A message in brief: its sender and two lines. */
export function QuoteCard({
  message,
  title,
  surfaceColors = CARD_COLORS
}: QuoteCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { inset, link, secondary } = surfaceColors;
  const { icon, text } = message
    ? summarizeMessage(message)
    : { icon: null, text: t("thread.quote.notLoadedHint") };

  return (
    <View style={[styles.card, { backgroundColor: colors[inset] }]}>
      <View style={[styles.bar, { backgroundColor: colors[link] }]} />
      <View style={styles.lines}>
        <Text variant="caption" weight="700" color={link} numberOfLines={1}>
          {title ??
            (message ? getSenderName(message) : t("thread.quote.notLoaded"))}
        </Text>
        <View style={styles.summary}>
          {icon && (
            <Icon name={icon} size={iconSizes.inline} color={secondary} />
          )}
          <Text
            variant="footnote"
            color={secondary}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.bubble
  },
  bar: { width: 3 },
  lines: {
    flexShrink: 1,
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xsPlus
  },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 }
});
