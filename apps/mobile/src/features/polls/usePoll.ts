import type { Message } from "@sheaf/core/messages";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { usePlatform, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";
import { describeSendError } from "../composer/send-errors";

/** The votes on a poll, and what the user can do with it. `actions` is null until the homeserver has the poll. */
export function usePoll({ roomId, eventId, network }: Message) {
  const { polls, outbox } = useSession();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const query = useQuery({
    queryKey: ["thread", roomId, "poll", eventId],
    queryFn: eventId === null ? skipToken : () => polls.getPollState(eventId)
  });
  const { mutate: submitPollChange } = useMutation({
    mutationFn: (queueEvent: () => Promise<void>) => queueEvent(),
    onError: error => {
      platform.triggerHaptic("error");
      showSnackbar({ message: describeSendError(error, network) });
    }
  });

  const actions =
    eventId === null
      ? null
      : {
          toggleVote: (optionId: string) =>
            submitPollChange(() => polls.toggleVote(eventId, optionId)),
          endPoll: () => submitPollChange(() => polls.endPoll(eventId)),
          retryAction: (txnId: string) =>
            submitPollChange(() => outbox.retryMessage(txnId))
        };
  return { query, actions };
}
