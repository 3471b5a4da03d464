import type { Message } from "@sheaf/core/messages";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "../../../components/ui";
import {
  createThemedStyles,
  getHitSlop,
  pressedStyle,
  radii,
  spacing
} from "../../../theme";
import { useMessageHandlers } from "../message-handlers";

const MAX_PILL_COUNT = 3;
const PILL_HEIGHT = 24;

/** The most frequent reactions, overlapping the bottom edge of the bubble. */
export function ReactionPills({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openReactions } = useMessageHandlers();
  const { reactions } = message;
  if (reactions.length === 0) return null;

  const hiddenCount = reactions
    .slice(MAX_PILL_COUNT)
    .reduce((total, reaction) => total + reaction.count, 0);
  const summary = reactions.map(({ key, count }) => `${key} ${count}`);

  return (
    <Pressable
      role="button"
      aria-label={t("thread.reactions.label", { summary: summary.join(", ") })}
      hitSlop={getHitSlop(PILL_HEIGHT)}
      onPress={() => openReactions(message)}
      style={({ pressed }) => [
        styles.row,
        message.direction === "outbound" && styles.outboundRow,
        pressed && pressedStyle
      ]}
    >
      {reactions.slice(0, MAX_PILL_COUNT).map(({ key, count, isOwn }) => (
        <View key={key} style={[styles.pill, isOwn && styles.ownPill]}>
          <Text variant="footnote" numberOfLines={1} style={styles.key}>
            {key}
          </Text>
          {count > 1 && (
            <Text
              variant="micro"
              color={isOwn ? "linkText" : "textSecondary"}
              tabular
            >
              {count}
            </Text>
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.pill}>
          <Text variant="micro" color="textSecondary" tabular>
            {t("thread.reactions.hiddenCount", { count: hiddenCount })}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignSelf: "flex-start",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xxs,
    marginTop: -spacing.xs,
    marginHorizontal: spacing.sm
  },
  outboundRow: { alignSelf: "flex-end" },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xsPlus,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.listSeparator,
    backgroundColor: colors.cardBackground
  },
  ownPill: {
    borderColor: colors.brandColor,
    backgroundColor: colors.primaryContainer
  },
  // A key can be any text.
  key: { maxWidth: 64 }
}));
