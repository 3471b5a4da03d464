import type { InboxThread, ThreadFlag } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";
import type { ThreadAction } from "./thread-actions";

const FLAG_CHANGES: Record<
  Exclude<ThreadAction, "markRead">,
  [flag: ThreadFlag, isSet: boolean]
> = {
  markUnread: ["markedUnread", true],
  pin: ["pinned", true],
  unpin: ["pinned", false],
  mute: ["muted", true],
  unmute: ["muted", false],
  archive: ["archived", true],
  unarchive: ["archived", false]
};

export interface ThreadActionRequest {
  thread: InboxThread;
  action: ThreadAction;
}

/** Returns a stable function that runs an action. Archiving offers Undo. */
export function useThreadActions(): (request: ThreadActionRequest) => void {
  const { t } = useTranslation();
  const { threads } = useSession();
  const showSnackbar = useSnackbar();
  const mutationOptions = {
    mutationFn: ({ thread, action }: ThreadActionRequest) =>
      action === "markRead"
        ? threads.markThreadRead(thread.id)
        : threads.setThreadFlag(thread.id, ...FLAG_CHANGES[action]),
    onError: () => showSnackbar({ message: t("inbox.actionFailed") })
  };
  const undoMutation = useMutation(mutationOptions);

  function offerUndo({ thread, action }: ThreadActionRequest) {
    if (action !== "archive") return;
    const undoAction = thread.flags.pinned ? "pin" : "unarchive";
    showSnackbar({
      message: t("inbox.archived.confirmation"),
      action: {
        label: t("inbox.archived.undo"),
        onPress: () => undoMutation.mutate({ thread, action: undoAction })
      }
    });
  }

  return useMutation({
    ...mutationOptions,
    onSuccess: (_, request) => offerUndo(request)
  }).mutate;
}
