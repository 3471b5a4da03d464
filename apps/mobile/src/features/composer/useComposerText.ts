import type { Message } from "@sheaf/core/messages";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { usePlatform, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";
import type { ComposerTarget, Destination } from "./destination";
import { describeSendError } from "./send-errors";
import { useDraft } from "./useDraft";

interface ComposerTextOptions {
  initialDraft: string;
  destination: Destination;
  target: ComposerTarget | null;
  onMessageQueued: () => void;
  onEditQueued: () => void;
}

/** The input's text and its submission. An edit has a text of its own, so the draft survives it. */
export function useComposerText({
  initialDraft,
  destination,
  target,
  onMessageQueued,
  onEditQueued
}: ComposerTextOptions) {
  const platform = usePlatform();
  const { outbox, messageActions, typing } = useSession();
  const showSnackbar = useSnackbar();
  const draft = useDraft(destination.roomId, initialDraft);
  const [edit, setEdit] = useState<{ target: ComposerTarget; text: string }>();

  useEffect(() => () => typing.stopTyping(), [typing]);

  function showError(error: Error, { network }: Pick<Message, "network">) {
    platform.triggerHaptic("error");
    showSnackbar({ message: describeSendError(error, network) });
  }

  // The destination is a variable of the mutation, so that a later render cannot redirect the message.
  const sendMutation = useMutation({
    mutationFn: (message: Destination & { text: string }) =>
      outbox.sendText(message.roomId, message.text, {
        replyToEventId: message.replyToEventId
      }),
    onSuccess: onMessageQueued,
    onError: (error, message) => {
      draft.restoreText(message.text);
      showError(error, message);
    }
  });
  const editMutation = useMutation({
    mutationFn: ({ message, text }: { message: Message; text: string }) =>
      messageActions.editMessage(message, text),
    onSuccess: onEditQueued,
    onError: (error, { message }) => showError(error, message)
  });

  if (target?.action === "edit") {
    const text = edit?.target === target ? edit.text : target.message.body;
    return {
      text,
      draft: null,
      changeText: (nextText: string) => setEdit({ target, text: nextText }),
      submitText: () => editMutation.mutate({ message: target.message, text })
    };
  }

  function changeDraft(text: string) {
    draft.changeText(text);
    if (text === "" || destination.status === "blocked") typing.stopTyping();
    else typing.reportTyping(destination.roomId);
  }

  function sendDraft() {
    typing.stopTyping();
    // The second tap of a double tap finds the input empty.
    const text = draft.takeText();
    if (text !== "") sendMutation.mutate({ ...destination, text });
  }

  return {
    text: draft.text,
    draft,
    changeText: changeDraft,
    submitText: sendDraft
  };
}
