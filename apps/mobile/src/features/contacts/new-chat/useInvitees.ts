import type { GroupMember } from "@sheaf/core/contacts";
import { getServerName, parseUserId } from "@sheaf/core/matrix";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { describeNewChatError } from "./new-chat-errors";

/** The people to invite to a new group, and the field in which the next one is typed. */
export function useInvitees() {
  const { t } = useTranslation();
  const { account, newChats } = useSession();
  const serverName = getServerName(account.userId);
  const [invitees, setInvitees] = useState<GroupMember[]>([]);
  const [field, setField] = useState<{ text: string; error?: string }>({
    text: ""
  });
  const showError = (error: string) =>
    setField(({ text }) => ({ text, error }));
  const removeInvitee = (userId: string) =>
    setInvitees(current =>
      current.filter(invitee => invitee.userId !== userId)
    );

  const addMutation = useMutation({
    mutationFn: (userId: string) => newChats.fetchInvitee(userId),
    onSuccess: (invitee, userId) => {
      removeInvitee(invitee.userId);
      setInvitees(current => [...current, invitee]);
      // The user may have begun the next ID during the request.
      setField(({ text }) => ({
        text: parseUserId(text, serverName) === userId ? "" : text
      }));
    },
    onError: error => showError(describeNewChatError(error, "matrix"))
  });

  function addTypedInvitee() {
    const userId = parseUserId(field.text, serverName);
    if (userId) addMutation.mutate(userId);
    else showError(t("contacts.newGroup.invalidId", { serverName }));
  }

  return {
    ...field,
    serverName,
    invitees,
    isAdding: addMutation.isPending,
    changeText: (text: string) => setField({ text }),
    addTypedInvitee,
    removeInvitee
  };
}
