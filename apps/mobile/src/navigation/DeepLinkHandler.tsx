import {
  CommonActions,
  StackActions,
  useNavigation
} from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices, useObservable, useSession } from "../app/hooks";
import { useSnackbar } from "../components/ui";
import type { DeepLink } from "./deep-links";

/** Opens the pending link. Render it after the navigator, inside its container. */
export function DeepLinkHandler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { threads, notifications } = useSession();
  const { pendingLink } = useAppServices();
  const link = useObservable(pendingLink);

  function showInboxWithNotice() {
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Inbox" }));
    showSnackbar({ message: t("inbox.linkNotFound") });
  }

  async function openRoom(roomId: string | null, eventId?: string) {
    const thread = roomId === null ? null : await threads.getThread(roomId);
    if (!thread) return showInboxWithNotice();
    const openThreadId = notifications.openThreadId.getValue();
    if (thread.rooms.some(room => room.roomId === openThreadId)) {
      if (eventId) navigation.dispatch(CommonActions.setParams({ eventId }));
      return;
    }
    // `navigate` would reuse an open thread's screen, with the text typed for another person.
    navigation.dispatch(
      StackActions.push("Thread", { threadId: roomId, eventId })
    );
  }

  const { mutate: openLink } = useMutation({
    async mutationFn(deepLink: DeepLink) {
      if (deepLink.kind === "room")
        return openRoom(deepLink.roomId, deepLink.eventId);
      const screen = deepLink.kind === "bridges" ? "Bridges" : "Scheduled";
      navigation.dispatch(StackActions.popTo("Tabs", { screen }));
    },
    onError: showInboxWithNotice
  });

  useEffect(() => {
    if (!link) return;
    pendingLink.setValue(null);
    openLink(link);
  }, [link, pendingLink, openLink]);

  return null;
}
