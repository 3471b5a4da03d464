import type { ThreadSummary } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { Button, ConfirmationSheet, useSnackbar } from "../../../components/ui";
import { getThreadTitle } from "../../thread/thread-title";

export function BlockButton({
  thread,
  isBlocked
}: {
  thread: ThreadSummary;
  isBlocked: boolean;
}) {
  const { t } = useTranslation();
  const { contacts } = useSession();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const blockMutation = useMutation({
    mutationFn: (shouldBlock: boolean) =>
      contacts.setBlocked(thread.id, shouldBlock),
    onError: () => showSnackbar({ message: t("contacts.block.failed") }),
    onSettled: () => setIsSheetVisible(false)
  });

  if (isBlocked) {
    return (
      <Button
        variant="secondary"
        label={t("contacts.block.unblock")}
        busy={blockMutation.isPending}
        onPress={() => blockMutation.mutate(false)}
      />
    );
  }
  return (
    <>
      <Button
        variant="destructive"
        label={t("contacts.block.action")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        destructive
        visible={isSheetVisible}
        title={t("contacts.block.title", { name: getThreadTitle(thread) })}
        message={t("contacts.block.message")}
        confirmLabel={t("contacts.block.action")}
        busy={blockMutation.isPending}
        onConfirm={() => blockMutation.mutate(true)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
