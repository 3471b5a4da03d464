import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import type { ComposerActionProps } from "../../composer/destination";
import { AttachmentTile } from "../../media/compose/AttachmentTile";

/** The Schedule tile of the attachment sheet. */
export function useScheduleTile(
  { destination, onQueued }: Omit<ComposerActionProps, "onBlocked">,
  closeSheet: () => void
) {
  const { scheduledRoomIds } = useSession().scheduledMessages;
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(
    () =>
      scheduledRoomIds.subscribe(roomId => {
        if (roomId === destination.roomId) onQueued();
      }),
    [scheduledRoomIds, destination.roomId, onQueued]
  );

  function openEditor() {
    closeSheet();
    navigation.navigate("NewScheduledMessage", { destination });
  }

  return (
    <AttachmentTile
      icon="time-outline"
      label={t("scheduled.message.schedule")}
      onPress={openEditor}
    />
  );
}
