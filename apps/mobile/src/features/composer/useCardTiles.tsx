import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { ShareLocationSheet } from "../location/ShareLocationSheet";
import { AttachmentTile } from "../media/compose/AttachmentTile";
import { useRoomFeatures } from "../thread/useRoomFeatures";
import type { ComposerActionProps, Destination } from "./destination";

/** The Location and Poll tiles of the attachment sheet, where the network carries them. Render `locationSheet` outside that sheet. */
export function useCardTiles(
  { destination, onQueued }: Omit<ComposerActionProps, "onBlocked">,
  closeAttachmentSheet: () => void
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { polls } = useSession();
  const { roomId } = destination;
  const { canSendLocation, canSendPoll } = useRoomFeatures(roomId);
  const [locationDestination, setLocationDestination] =
    useState<Destination | null>(null);

  useEffect(
    () =>
      polls.createdPollRoomIds.subscribe(pollRoomId => {
        if (pollRoomId === roomId) onQueued();
      }),
    [polls, roomId, onQueued]
  );

  function shareLocation() {
    closeAttachmentSheet();
    setLocationDestination(destination);
  }

  function createPoll() {
    closeAttachmentSheet();
    navigation.navigate("NewPoll", { destination });
  }

  return {
    cardTiles: (
      <>
        {canSendLocation && (
          <AttachmentTile
            icon="location-outline"
            label={t("location.title")}
            onPress={shareLocation}
          />
        )}
        {canSendPoll && (
          <AttachmentTile
            icon="stats-chart-outline"
            label={t("polls.poll")}
            onPress={createPoll}
          />
        )}
      </>
    ),
    locationSheet: locationDestination && (
      <ShareLocationSheet
        destination={locationDestination}
        onQueued={onQueued}
        onClose={() => setLocationDestination(null)}
      />
    )
  };
}
