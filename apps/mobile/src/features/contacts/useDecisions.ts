import type { UndoToken } from "@sheaf/core/contacts";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

type ThreadIdPair = [string, string];

/** The mutations that merge and separate threads. Each reports its result in a snackbar, with Undo. */
export function useDecisions() {
  const { t } = useTranslation();
  const { contacts } = useSession();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const showSaveError = () =>
    showSnackbar({ message: t("contacts.saveFailed") });

  const undoMutation = useMutation({
    mutationFn: (token: UndoToken) => contacts.undoDecision(token),
    onError: () => showSnackbar({ message: t("contacts.decisions.undoFailed") })
  });
  function offerUndo(message: string, token: UndoToken) {
    showSnackbar({
      message,
      action: {
        label: t("contacts.decisions.undo"),
        onPress: () => undoMutation.mutate(token)
      }
    });
  }

  const mergeMutation = useMutation({
    mutationFn: (threadIds: ThreadIdPair) =>
      contacts.mergeThreads(...threadIds),
    onSuccess: token => {
      platform.triggerHaptic("success");
      offerUndo(t("contacts.decisions.merged"), token);
    },
    onError: () =>
      showSnackbar({ message: t("contacts.decisions.mergeFailed") })
  });
  const separationMutation = useMutation({
    mutationFn: (threadIds: ThreadIdPair) =>
      contacts.keepThreadsSeparate(...threadIds),
    onSuccess: token => offerUndo(t("contacts.decisions.keptSeparate"), token),
    onError: showSaveError
  });
  const unmergeMutation = useMutation({
    mutationFn: (roomIds: string[]) => contacts.unmergeRooms(roomIds),
    onSuccess: token => offerUndo(t("contacts.decisions.unmerged"), token),
    onError: showSaveError
  });
  return { mergeMutation, separationMutation, unmergeMutation };
}
