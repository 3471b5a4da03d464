import { StackActions, useNavigation } from "@react-navigation/native";
import type { Contact } from "@sheaf/core/contacts";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { Button, ConfirmationSheet, useSnackbar } from "../../../components/ui";
import { SharedMediaGroup } from "../../media/shared/SharedMediaGroup";
import { getThreadTitle } from "../../thread/thread-title";
import { EncryptionGroup } from "./EncryptionGroup";
import { MemberGroup } from "./MemberGroup";
import { ProfileHeader } from "./ProfileHeader";

export function GroupDetails({ contact }: { contact: Contact }) {
  const { thread, identities } = contact;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts } = useSession();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isBridged = thread.replyRoute.network !== "matrix";
  const network = getNetworkName(thread.replyRoute.network);
  const leaveMutation = useMutation({
    mutationFn: () => contacts.leaveGroup(thread.id),
    onSuccess: () => navigation.dispatch(StackActions.popToTop()),
    onError: () => showSnackbar({ message: t("contacts.group.leaveFailed") }),
    onSettled: () => setIsSheetVisible(false)
  });
  return (
    <>
      <ProfileHeader
        contact={contact}
        subtitle={t("contacts.group.subtitle", { network })}
      />
      <SharedMediaGroup threadId={thread.id} />
      <MemberGroup roomId={thread.id} showsUserIds={!isBridged} />
      <EncryptionGroup identities={identities} />
      <Button
        variant="destructive"
        label={t("contacts.group.leave")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        destructive
        visible={isSheetVisible}
        title={t("contacts.group.leaveTitle", { name: getThreadTitle(thread) })}
        message={t(
          isBridged
            ? "contacts.group.leaveBridgedMessage"
            : "contacts.group.leaveMessage",
          { network }
        )}
        confirmLabel={t("contacts.group.leaveConfirm")}
        busy={leaveMutation.isPending}
        onConfirm={() => leaveMutation.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
