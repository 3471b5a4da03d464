import type { ThreadSummary } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatNetworkNames } from "../../../components/network";
import { ConfirmationSheet, Screen, StackHeader } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { getThreadTitle } from "../../thread/thread-title";
import { ChatPicker } from "../picker/ChatPicker";
import { useDecisions } from "../useDecisions";

export function MergeWithScreen({
  route,
  navigation
}: RootScreenProps<"MergeWith">) {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const { mergeMutation } = useDecisions();
  const [selectedThread, setSelectedThread] = useState<ThreadSummary | null>(
    null
  );
  return (
    <Screen>
      <StackHeader
        title={t("contacts.mergeWith.title")}
        onBack={() => navigation.goBack()}
      />
      <ChatPicker
        kind="direct"
        excludedThreadId={threadId}
        onSelect={setSelectedThread}
      />
      {selectedThread && (
        <ConfirmationSheet
          visible
          title={t("contacts.mergeWith.confirmTitle")}
          message={t("contacts.mergeWith.confirmMessage", {
            name: getThreadTitle(selectedThread),
            networks: formatNetworkNames(selectedThread.networks)
          })}
          confirmLabel={t("contacts.suggestions.merge")}
          busy={mergeMutation.isPending}
          onConfirm={() =>
            mergeMutation.mutate([threadId, selectedThread.id], {
              onSuccess: () => navigation.goBack(),
              onSettled: () => setSelectedThread(null)
            })
          }
          onClose={() => setSelectedThread(null)}
        />
      )}
    </Screen>
  );
}
