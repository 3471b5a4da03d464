import type { Thread } from "@sheaf/core/threads";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { getNetworkName } from "../../components/network";
import { useSnackbar } from "../../components/ui";
import type { Destination } from "./destination";
import { formatRoomHandle } from "./reply-options";

/** Announces a change of room that redirects text which is already typed. */
export function useDestinationNotice(
  thread: Thread,
  destination: Destination,
  hasText: boolean
): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const previousRef = useRef(destination);

  const announceChange = useEffectEvent((roomId: string) => {
    const previous = previousRef.current;
    // An edit has its own text, so entering and leaving one redirects nothing.
    if (destination.mode === "edit") return;
    previousRef.current = destination;
    const isUserChoice = destination.mode === "reply";
    if (!hasText || isUserChoice || roomId === previous.roomId) return;

    const network = getNetworkName(destination.network);
    const room = thread.rooms.find(candidate => candidate.roomId === roomId);
    showSnackbar({
      message:
        room && destination.network === previous.network
          ? t("composer.handleChanged", {
              network,
              handle: formatRoomHandle(room)
            })
          : t("composer.networkChanged", { network })
    });
  });

  useEffect(
    () => announceChange(destination.roomId),
    [destination.roomId, destination.mode]
  );
}
