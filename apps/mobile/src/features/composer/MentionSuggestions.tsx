import type { MentionCandidate } from "@sheaf/core/messages";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useIsServerReachable, useSession } from "../../app/hooks";
import { Avatar, RowButton, Text } from "../../components/ui";
import {
  avatarSizes,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  shadows,
  spacing
} from "../../theme";
import { filterCandidates, type MentionQuery } from "./mention-completion";

const ROW_HEIGHT = 48;
/** Half a row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;
const MAX_SUGGESTION_COUNT = 20;
const MEMBER_LIST_STALE_TIME_MS = 5 * 60_000;

interface MentionSuggestionsProps {
  roomId: string;
  query: MentionQuery;
  onSelect: (candidate: MentionCandidate) => void;
}

/** The stored members at once, and the rest when the homeserver has listed them. */
function useCandidates(roomId: string): MentionCandidate[] {
  const { mentions } = useSession();
  useQuery({
    queryKey: ["memberList", roomId],
    queryFn: () => mentions.fetchMembers(roomId).then(() => null),
    enabled: useIsServerReachable(),
    staleTime: MEMBER_LIST_STALE_TIME_MS
  });
  const { data = [] } = useQuery({
    queryKey: ["thread", roomId, "mentionCandidates"],
    queryFn: () => mentions.getCandidates(roomId)
  });
  return data;
}

export function MentionSuggestions({
  roomId,
  query,
  onSelect
}: MentionSuggestionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const matches = filterCandidates(useCandidates(roomId), query);
  if (matches.length === 0) return null;

  return (
    <View style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map(candidate => (
          <RowButton
            key={candidate.userId}
            aria-label={t("composer.mention", { name: candidate.name })}
            onPress={() => onSelect(candidate)}
            style={styles.row}
          >
            <Avatar
              name={candidate.name}
              colorKey={candidate.userId}
              mxcUrl={candidate.avatarUrl}
              size={avatarSizes.sender}
            />
            <View style={styles.names}>
              <Text variant="label" numberOfLines={1}>
                {candidate.name}
              </Text>
              {candidate.label === candidate.userId && (
                <Text
                  variant="footnote"
                  color="textSecondary"
                  numberOfLines={1}
                >
                  {candidate.userId}
                </Text>
              )}
            </View>
          </RowButton>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    // Keeps the input above the keyboard on a short screen.
    flexShrink: 1,
    minHeight: ROW_HEIGHT,
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating
  },
  list: { maxHeight: VISIBLE_ROW_COUNT * ROW_HEIGHT },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md
  },
  names: { flex: 1 }
}));
