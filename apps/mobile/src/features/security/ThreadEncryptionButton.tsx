import { getEncryptionLevel } from "@sheaf/core/crypto";
import type { Thread, ThreadRoom } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNetworkName, NetworkTile } from "../../components/network";
import { IconButton, ModalSheet, Text } from "../../components/ui";
import { iconSizes, spacing } from "../../theme";
import { EncryptionLabel, LEVEL_ICONS } from "./EncryptionLabel";

/** A lock for the room that replies go to. It opens the labels of all of the thread's rooms. */
export function ThreadEncryptionButton({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const replyRoom = thread.rooms.find(
    room => room.roomId === thread.replyRoute.roomId
  );
  const level = replyRoom ? getEncryptionLevel(replyRoom) : "none";
  return (
    <>
      <IconButton
        icon={LEVEL_ICONS[level]}
        iconSize={iconSizes.row}
        color={level === "none" ? "textSecondary" : "linkText"}
        label={t("security.thread.button", {
          level: t(`security.levels.${level}`)
        })}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        visible={isSheetVisible}
        title={t("security.thread.title")}
        onClose={() => setIsSheetVisible(false)}
      >
        {thread.rooms.map(room => (
          <RoomEncryptionRow key={room.roomId} room={room} />
        ))}
      </ModalSheet>
    </>
  );
}

function RoomEncryptionRow({ room }: { room: ThreadRoom }) {
  const { t } = useTranslation();
  const network = getNetworkName(room.network);
  return (
    <View accessible style={styles.row}>
      <NetworkTile network={room.network} />
      <View style={styles.text}>
        <Text variant="itemTitle">{network}</Text>
        <EncryptionLabel room={room} />
        <Text variant="footnote" color="textSecondary">
          {t(`security.levelDetails.${getEncryptionLevel(room)}`, { network })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.smPlus
  },
  text: { flex: 1, gap: spacing.xxs }
});
