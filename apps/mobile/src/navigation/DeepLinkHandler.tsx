import {
  CommonActions,
  StackActions,
  useNavigation,
  type Route
} from "@react-navigation/native";
import type { Thread } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  useAppServices,
  useIsUnlocked,
  useObservable,
  useSession
} from "../app/hooks";
import { useSnackbar } from "../components/ui";
import type { DeepLink } from "./deep-links";

const TAB_NAMES_BY_KIND = {
  inbox: "Inbox",
  bridges: "Bridges",
  scheduled: "Scheduled"
} as const;

function isRouteOfThread({ name, params }: Route<string>, thread: Thread) {
  if (name !== "Thread" || !params || !("threadId" in params)) return false;
  return thread.rooms.some(room => room.roomId === params.threadId);
}

/** Opens the pending link. Render it after the navigator, inside its container. */
export function DeepLinkHandler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { threads } = useSession();
  const { pendingLink } = useAppServices();
  const link = useObservable(pendingLink);
  const isUnlocked = useIsUnlocked();

  function showInboxWithNotice() {
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Inbox" }));
    showSnackbar({ message: t("inbox.linkNotFound") });
  }

  async function openRoom(roomId: string | null, eventId?: string) {
    const thread = roomId === null ? null : await threads.getThread(roomId);
    if (!thread) return showInboxWithNotice();
    // A second screen of the same thread would have a second copy of its draft.
    const routes = navigation.getState()?.routes ?? [];
    const openRoute = routes.find(route => isRouteOfThread(route, thread));
    if (openRoute) {
      const coveringCount = routes.length - 1 - routes.indexOf(openRoute);
      if (coveringCount > 0)
        navigation.dispatch(StackActions.pop(coveringCount));
      // Unsaved input can keep another thread on top, so the action names its route.
      if (eventId)
        navigation.dispatch({
          ...CommonActions.setParams({ eventId }),
          source: openRoute.key
        });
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
      const screen = TAB_NAMES_BY_KIND[deepLink.kind];
      navigation.dispatch(StackActions.popTo("Tabs", { screen }));
    },
    onError: showInboxWithNotice
  });

  useEffect(() => {
    if (!link || !isUnlocked) return;
    pendingLink.setValue(null);
    openLink(link);
  }, [link, isUnlocked, pendingLink, openLink]);

  return null;
}
