import {
  BotTextTooLongError,
  type LoginAttempt
} from "@sheaf/core/bridge-management";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable, useObservable } from "../../../app/hooks";

/** The text of an answer to the bot. It stays in the field if it could not be sent. */
export function useLoginInput(
  attempt: LoginAttempt,
  { clearsAfterSend }: { clearsAfterSend: boolean }
) {
  const { t } = useTranslation();
  const isReachable = useIsServerReachable();
  const { isSubmitting } = useObservable(attempt.progress);
  const [text, setText] = useState("");
  const submitMutation = useMutation({
    mutationFn: (value: string) => attempt.submitInput(value),
    onSuccess: () => {
      if (clearsAfterSend) setText("");
    }
  });
  const canSubmit = isReachable && text.trim() !== "";
  const errorKey =
    submitMutation.error instanceof BotTextTooLongError
      ? "connect.input.tooLong"
      : "connect.input.sendFailed";

  return {
    text,
    setText,
    isSubmitting,
    canSubmit,
    sendError: submitMutation.isError ? t(errorKey) : undefined,
    submitValue: submitMutation.mutate,
    submitText() {
      if (canSubmit) submitMutation.mutate(text);
    }
  };
}
