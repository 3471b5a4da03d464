import { removeBridgeSuffix } from "@sheaf/core/bridges";
import type { QueuedChat } from "@sheaf/core/invites";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { Icon, Spinner, Text } from "../../../components/ui";
import { spacing } from "../../../theme";
import { DetailRow } from "../DetailRow";
import { InviteListScreen } from "./InviteListScreen";
import { useJoinAndOpen } from "./useInvites";

export function JoinQueueScreen() {
  const { t } = useTranslation();
  return (
    <InviteListScreen
      listName="joining"
      selectItems={overview => overview.queuedChats}
      renderItem={chat => <QueuedChatRow key={chat.roomId} {...chat} />}
      header={
        <Text color="textSecondary" style={styles.description}>
          {t("invites.joining.description")}
        </Text>
      }
    />
  );
}

function QueuedChatRow({ roomId, roomName, network }: QueuedChat) {
  const { t } = useTranslation();
  const joinMutation = useJoinAndOpen(roomId);
  const networkName = getNetworkName(network);
  return (
    <View style={styles.row}>
      <DetailRow
        leading={<NetworkTile network={network} />}
        title={
          roomName
            ? removeBridgeSuffix(roomName)
            : t("invites.joining.unnamedChat", { network: networkName })
        }
        detail={roomName && networkName}
        trailing={
          joinMutation.isPending ? (
            <Spinner />
          ) : (
            <Icon name="chevron-forward" color="textTertiary" />
          )
        }
        onPress={() => joinMutation.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.xs }
});
