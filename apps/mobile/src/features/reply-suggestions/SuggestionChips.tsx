import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import {
  useIsAppActive,
  useObservable,
  usePlatform,
  useSession
} from "../../app/hooks";
import { Chip, Icon } from "../../components/ui";
import { iconSizes, spacing } from "../../theme";

/** A burst of messages causes one request. */
const REQUEST_DELAY_MS = 400;

interface SuggestionChipsProps {
  threadId: string;
  /** Also prevents requests. */
  hidden: boolean;
  onSelect: (text: string) => void;
}

function useSuggestions(threadId: string, isHidden: boolean): string[] {
  const { clock } = usePlatform();
  const { replySuggestions } = useSession();
  const { aiEnabled } = useObservable(replySuggestions.settings);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isShown = aiEnabled && !isHidden;

  const { data: conversation } = useQuery({
    queryKey: ["thread", threadId, "aiConversation"],
    queryFn: () => replySuggestions.getConversation(threadId),
    enabled: aiEnabled,
    gcTime: 0
  });
  // The text is the key, so suggestions never outlast the messages that they answer.
  const { data: suggestions = [] } = useQuery({
    queryKey: ["replySuggestions", conversation],
    queryFn: conversation
      ? async ({ signal }) => {
          await clock.waitFor(REQUEST_DELAY_MS, signal);
          return replySuggestions.fetchSuggestions(conversation, signal);
        }
      : skipToken,
    enabled: isShown && isFocused && isAppActive,
    gcTime: 0
  });
  return isShown ? suggestions : [];
}

/** Draws nothing while suggestions are off or loading, and after a failure. */
export function SuggestionChips({
  threadId,
  hidden,
  onSelect
}: SuggestionChipsProps) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(threadId, hidden);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((text, index) => (
        <Chip
          key={text}
          tone="accent"
          label={text}
          accessibilityLabel={t("ai.chipLabel", { text })}
          leading={
            index === 0 && (
              <Icon name="sparkles" size={iconSizes.inline} color="linkText" />
            )
          }
          onPress={() => onSelect(text)}
        />
      ))}
    </ScrollView>
  );
}

// A scroll view clips its chips' touch targets, so it extends beyond the row.
const styles = StyleSheet.create({
  scrollView: {
    flex: 1,
    marginVertical: -spacing.xsPlus,
    marginRight: -spacing.sm
  },
  chips: {
    gap: spacing.xsPlus,
    paddingVertical: spacing.xsPlus,
    paddingRight: spacing.sm
  }
});
