import { useNavigation } from "@react-navigation/native";
import type { PickedFile } from "@sheaf/core/media";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform, useSession } from "../../../app/hooks";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import {
  Icon,
  IconButton,
  ModalSheet,
  SheetOption,
  useSnackbar
} from "../../../components/ui";
import type { MediaType } from "../../../platform/media/types";
import type { ComposerActionProps } from "../../composer/destination";
import { useCardTiles } from "../../composer/useCardTiles";
import { useScheduleTile } from "../../scheduled/thread/useScheduleTile";
import { AttachmentTile } from "./AttachmentTile";
import type { AttachmentDestination } from "./useAttachmentDrafts";

type FileOrigin = "library" | "documents" | MediaType;

export function AttachButton({
  destination,
  onBlocked,
  onQueued
}: ComposerActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediaPicker, permissions } = usePlatform();
  const { attachments } = useSession();
  const showSnackbar = useSnackbar();
  const [sheet, setSheet] = useState<
    "tiles" | "camera" | "cameraRefused" | null
  >(null);
  const { roomId, network, replyToEventId } = destination;
  const closeSheet = () => setSheet(null);
  const { cardTiles, locationSheet } = useCardTiles(
    { destination, onQueued },
    closeSheet
  );
  const scheduleTile = useScheduleTile({ destination, onQueued }, closeSheet);

  useEffect(
    () =>
      attachments.queuedRoomIds.subscribe(queuedRoomId => {
        if (queuedRoomId === roomId) onQueued();
      }),
    [attachments, roomId, onQueued]
  );

  async function pickFiles(origin: FileOrigin): Promise<PickedFile[]> {
    if (origin === "library") return mediaPicker.pickFromLibrary();
    if (origin === "documents") return mediaPicker.pickDocuments();
    if (await permissions.requestPermission("camera"))
      return mediaPicker.captureMedia(origin);
    setSheet("cameraRefused");
    return [];
  }

  // The destination is a variable of the mutation, so that a message that arrives meanwhile cannot redirect the files.
  const pickMutation = useMutation({
    mutationFn: (request: {
      origin: FileOrigin;
      destination: AttachmentDestination;
    }) => pickFiles(request.origin),
    onSuccess: (files, request) => {
      if (files.length === 0) return;
      navigation.navigate("SendAttachments", {
        destination: request.destination,
        files,
        isDocument: request.origin === "documents"
      });
    },
    onError: (_error, { origin }) => {
      const isCamera = origin === "photo" || origin === "video";
      showSnackbar({
        message: t(
          isCamera ? "media.attach.cameraFailed" : "media.attach.pickFailed"
        )
      });
    }
  });

  function pickFrom(origin: FileOrigin) {
    closeSheet();
    pickMutation.mutate({
      origin,
      destination: { roomId, network, replyToEventId }
    });
  }

  return (
    <>
      <IconButton
        icon="attach"
        label={t("media.attach.title")}
        onPress={
          destination.status === "blocked" ? onBlocked : () => setSheet("tiles")
        }
      />
      <ModalSheet
        visible={sheet === "tiles" || sheet === "camera"}
        title={t(
          sheet === "camera" ? "media.attach.camera" : "media.attach.title"
        )}
        onClose={closeSheet}
      >
        {sheet === "camera" ? (
          <>
            <SheetOption
              label={t("media.attach.takePhoto")}
              leading={<Icon name="camera-outline" />}
              onPress={() => pickFrom("photo")}
            />
            <SheetOption
              label={t("media.attach.recordVideo")}
              leading={<Icon name="videocam-outline" />}
              onPress={() => pickFrom("video")}
            />
          </>
        ) : (
          <View style={styles.tiles}>
            <AttachmentTile
              icon="images-outline"
              label={t("media.attach.library")}
              onPress={() => pickFrom("library")}
            />
            <AttachmentTile
              icon="camera-outline"
              label={t("media.attach.camera")}
              onPress={() => setSheet("camera")}
            />
            <AttachmentTile
              icon="document-outline"
              label={t("media.attach.file")}
              onPress={() => pickFrom("documents")}
            />
            {cardTiles}
            {scheduleTile}
          </View>
        )}
      </ModalSheet>
      {locationSheet}
      <PermissionRefusedSheet
        permission="camera"
        visible={sheet === "cameraRefused"}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap" }
});
