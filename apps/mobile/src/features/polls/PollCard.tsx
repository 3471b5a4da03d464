import type { Poll, PollState } from "@sheaf/core/polls";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNetworkName } from "../../components/network";
import { ConfirmationSheet, Text } from "../../components/ui";
import { i18n } from "../../i18n";
import { spacing } from "../../theme";
import { getBubbleColors } from "../thread/bubble-colors";
import { CardFrame, CardNote } from "../thread/cards";
import type { MessageBodyProps } from "../thread/MessageBody";
import { PollOptionRow } from "./PollOptionRow";
import { usePoll } from "./usePoll";

/** Has the layout of the loaded state, so that the card keeps its height. */
function createInitialState({ hidesResults, options }: Poll): PollState {
  return {
    voteCounts: hidesResults ? null : options.map(() => 0),
    voterCount: 0,
    ownOptionIds: [],
    isOwnVotePending: false,
    closed: false,
    hasUndecryptedVotes: false,
    failedAction: null
  };
}

function describeSelectionLimit({ maxSelections, options }: Poll): string {
  if (maxSelections === 1) return i18n.t("polls.selectOne");
  return maxSelections === options.length
    ? i18n.t("polls.selectAny")
    : i18n.t("polls.selectUpTo", { count: maxSelections });
}

function describeVotes({
  isOwnVotePending,
  voterCount,
  closed
}: PollState): string {
  if (isOwnVotePending) return i18n.t("polls.votePending");
  return voterCount === 0 && !closed
    ? i18n.t("polls.noVotesYet")
    : i18n.t("polls.voteCount", { count: voterCount });
}

export function PollCard({
  poll,
  ...bodyProps
}: MessageBodyProps & { poll: Poll }) {
  const { t } = useTranslation();
  const { message } = bodyProps;
  const { query, actions } = usePoll(message);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const bubbleColors = getBubbleColors(message.direction);
  const state = query.data ?? createInitialState(poll);
  const { closed, failedAction } = state;
  const isOpen = actions !== null && !closed;
  const canEnd = isOpen && message.direction === "outbound";

  function endPoll() {
    setIsConfirmingEnd(false);
    actions?.endPoll();
  }

  return (
    <CardFrame {...bodyProps}>
      <View style={styles.header}>
        <Text variant="label">{poll.question}</Text>
        <Text variant="caption" weight="400" color={bubbleColors.secondary}>
          {closed ? t("polls.finalResults") : describeSelectionLimit(poll)}
        </Text>
      </View>
      {poll.options.map((option, optionIndex) => (
        <PollOptionRow
          key={option.id}
          message={message}
          role={poll.maxSelections === 1 ? "radio" : "checkbox"}
          option={option}
          optionIndex={optionIndex}
          state={state}
          onPress={isOpen ? () => actions.toggleVote(option.id) : undefined}
        />
      ))}
      {state.voteCounts === null && (
        <CardNote
          icon="eye-off-outline"
          text={t("polls.resultsHidden")}
          bubbleColors={bubbleColors}
        />
      )}
      {state.hasUndecryptedVotes && (
        <CardNote
          icon="lock-closed-outline"
          text={t("polls.votesUndecrypted")}
          bubbleColors={bubbleColors}
        />
      )}
      {query.isError ? (
        <CardNote
          icon="alert-circle-outline"
          text={t("polls.loadFailed")}
          bubbleColors={bubbleColors}
          action={{
            label: t("common.retry"),
            onPress: () => void query.refetch()
          }}
        />
      ) : (
        <CardNote
          icon={state.isOwnVotePending ? "time-outline" : "stats-chart-outline"}
          text={describeVotes(state)}
          bubbleColors={bubbleColors}
          action={
            canEnd
              ? {
                  label: t("polls.end.action"),
                  onPress: () => setIsConfirmingEnd(true)
                }
              : undefined
          }
        />
      )}
      {isOpen && failedAction && (
        <CardNote
          icon="alert-circle"
          text={t(`polls.failed.${failedAction.action}`)}
          bubbleColors={bubbleColors}
          emphasisColor={
            message.direction === "outbound" ? "textPrimary" : "error"
          }
          action={{
            label: t("common.retry"),
            onPress: () => actions.retryAction(failedAction.txnId)
          }}
        />
      )}
      <ConfirmationSheet
        visible={isConfirmingEnd}
        title={t("polls.end.title")}
        message={
          message.network === "matrix"
            ? t("polls.end.message")
            : t("polls.end.bridgedMessage", {
                network: getNetworkName(message.network)
              })
        }
        confirmLabel={t("polls.end.confirm")}
        destructive
        onConfirm={endPoll}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, marginBottom: spacing.xs }
});
