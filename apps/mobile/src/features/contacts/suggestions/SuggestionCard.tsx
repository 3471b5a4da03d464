import type { MatchReason, MergeSuggestion } from "@sheaf/core/contacts";
import type { ThreadSummary } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeOut, LinearTransition } from "react-native-reanimated";
import { formatNetworkNames } from "../../../components/network";
import { Button, Icon, Text, type IconName } from "../../../components/ui";
import {
  avatarSizes,
  createThemedStyles,
  durationsMs,
  iconSizes,
  radii,
  spacing
} from "../../../theme";
import { getThreadTitle } from "../../thread/thread-title";
import { CompactRow } from "../../../components/CompactRow";
import { formatThreadHandles } from "../thread-handles";
import { ThreadAvatar } from "../../../components/ThreadAvatar";
import { useDecisions } from "../useDecisions";

const REASON_ICONS: Record<MatchReason, IconName> = {
  addressBook: "book-outline",
  numberVariant: "call-outline",
  numberInName: "call-outline",
  formerNumber: "time-outline",
  sameName: "person-outline",
  similarName: "person-outline"
};

function CandidateRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const network = formatNetworkNames(thread.networks);
  const handle = formatThreadHandles(thread);
  return (
    <CompactRow
      leading={<ThreadAvatar thread={thread} size={avatarSizes.compact} />}
      title={getThreadTitle(thread)}
      networks={thread.networks}
      subtitle={
        handle ? t("contacts.networkAndHandle", { network, handle }) : network
      }
    />
  );
}

interface SuggestionCardProps {
  suggestion: MergeSuggestion;
  /** When the list that holds `suggestion` was read. */
  listedTs: number;
}

export function SuggestionCard({
  suggestion: { threadA, threadB, reason },
  listedTs
}: SuggestionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mergeMutation, separationMutation } = useDecisions();
  // A second tap before the card disappears would replace what Undo restores.
  const isDecided = [mergeMutation, separationMutation].some(
    mutation =>
      mutation.isPending ||
      (mutation.isSuccess && mutation.submittedAt > listedTs)
  );
  return (
    <Animated.View
      exiting={FadeOut.duration(durationsMs.fade)}
      layout={LinearTransition.duration(durationsMs.fade)}
      style={styles.card}
    >
      <View style={styles.reason}>
        <Icon
          name={REASON_ICONS[reason]}
          size={iconSizes.inline}
          color="linkText"
        />
        <Text
          role="heading"
          variant="caption"
          color="linkText"
          style={styles.reasonText}
        >
          {t(`contacts.suggestions.reasons.${reason}`)}
        </Text>
      </View>
      <CandidateRow thread={threadA} />
      <CandidateRow thread={threadB} />
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            compact
            variant="secondary"
            label={t("contacts.suggestions.keepSeparate")}
            disabled={isDecided}
            onPress={() => separationMutation.mutate([threadA.id, threadB.id])}
          />
        </View>
        <View style={styles.button}>
          <Button
            compact
            label={t("contacts.suggestions.merge")}
            disabled={isDecided}
            onPress={() => mergeMutation.mutate([threadA.id, threadB.id])}
          />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingVertical: spacing.mdPlus,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground
  },
  reason: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xsPlus,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xsPlus,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  },
  reasonText: { flexShrink: 1 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg
  },
  // With large text, a button widens or moves to its own line before its label wraps.
  button: { flexGrow: 1, minWidth: "40%" }
}));
