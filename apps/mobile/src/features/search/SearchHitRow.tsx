import type { SearchResult } from "@sheaf/core/search";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getNetworkName, NetworkBadges } from "../../components/network";
import { Icon, RowButton, Text } from "../../components/ui";
import { formatRowTime } from "../../i18n";
import { useSelectedRoute } from "../../navigation/split/selection";
import {
  avatarSizes,
  createThemedStyles,
  iconSizes,
  spacing
} from "../../theme";
import { ThreadAvatar } from "../../components/ThreadAvatar";
import { getSenderName, summarizeMessage } from "../thread/message-summary";
import { getThreadTitle } from "../thread/thread-title";

interface SearchHitRowProps {
  result: SearchResult;
  nowTs: number;
  onPress: () => void;
}

export function SearchHitRow({ result, nowTs, onPress }: SearchHitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, thread, snippet } = result;
  const openEventId = useSelectedRoute("Thread")?.params.eventId;
  const isSelected = Boolean(openEventId) && openEventId === message.eventId;
  const title = getThreadTitle(thread);
  const time = formatRowTime(message.ts, nowTs);
  const { icon } = summarizeMessage(message);
  const senderPrefix =
    thread.kind === "group" || message.direction !== "inbound"
      ? t("search.senderPrefix", { name: getSenderName(message) })
      : "";
  const isSimilarOnly = !snippet.some(part => part.isMatch);
  const labelParts = [
    title,
    getNetworkName(message.network),
    senderPrefix + snippet.map(part => part.text).join(""),
    isSimilarOnly && t("search.similarMeaning"),
    time
  ];

  return (
    <RowButton
      aria-label={labelParts.filter(Boolean).join(", ")}
      selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <ThreadAvatar thread={thread} size={avatarSizes.compact} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <NetworkBadges networks={[message.network]} />
          <Text
            variant="footnote"
            color={isSelected ? "textSecondary" : "textTertiary"}
            tabular
            style={styles.time}
          >
            {time}
          </Text>
        </View>
        <Text variant="snippet" color="textSecondary" numberOfLines={2}>
          {senderPrefix}
          {icon && <Icon name={icon} size={iconSizes.inline} />}
          {icon && " "}
          {snippet.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text
                key={index}
                variant="snippet"
                weight="600"
                style={styles.match}
              >
                {text}
              </Text>
            ) : (
              text
            )
          )}
        </Text>
        {isSimilarOnly && (
          <Text variant="micro" color="linkText">
            {t("search.similarMeaning")}
          </Text>
        )}
      </View>
    </RowButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.smPlus
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xsPlus },
  title: { flexShrink: 1 },
  time: { marginLeft: "auto" },
  match: { backgroundColor: colors.matchHighlight }
}));
