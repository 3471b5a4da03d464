import type { Message } from "@sheaf/core/messages";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";
import { describeSendError } from "../../composer/send-errors";

export function useMessageMutations() {
  const { t } = useTranslation();
  const { messageActions, outbox } = useSession();
  const showSnackbar = useSnackbar();
  const showError = (error: Error, { network }: Message) =>
    showSnackbar({ message: describeSendError(error, network) });

  const reactionMutation = useMutation({
    mutationFn: ({ message, key }: { message: Message; key: string }) =>
      messageActions.toggleReaction(message, key),
    onError: (error, { message }) => showError(error, message)
  });

  const deletionMutation = useMutation({
    async mutationFn(message: Message) {
      if (message.eventId !== null || message.txnId === null)
        return messageActions.deleteMessage(message);
      const isDiscarded = await outbox.discardMessage(message.txnId);
      if (!isDiscarded) showSnackbar({ message: t("thread.deletion.tooLate") });
    },
    onError: showError
  });

  return {
    toggleReaction: reactionMutation.mutate,
    deleteMessage: deletionMutation.mutate
  };
}
