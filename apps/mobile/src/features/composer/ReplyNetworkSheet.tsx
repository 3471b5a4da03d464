import { useNavigation } from "@react-navigation/native";
import type { Network } from "@sheaf/core/bridges";
import { selectReplyNetwork, type Thread } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../app/hooks";
import { getNetworkName, NetworkTile } from "../../components/network";
import {
  Banner,
  Icon,
  ModalSheet,
  SheetOption,
  useSnackbar
} from "../../components/ui";
import { avatarSizes, createThemedStyles, radii, spacing } from "../../theme";
import { ReconnectButton } from "../bridges/thread/ReconnectButton";
import { listReplyOptions } from "./reply-options";

interface ReplyNetworkSheetProps {
  thread: Thread;
  visible: boolean;
  onClose: () => void;
}

export function ReplyNetworkSheet({
  thread,
  visible,
  onClose
}: ReplyNetworkSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { threads } = useSession();
  const showSnackbar = useSnackbar();
  const pinMutation = useMutation({
    mutationFn: (network: Network | null) =>
      threads.pinNetwork(thread.id, network),
    onError: () => showSnackbar({ message: t("composer.sheet.pinFailed") }),
    onSettled: onClose
  });
  const route = thread.replyRoute;
  const isBlocked = route.status === "blocked";
  const options = listReplyOptions(thread.rooms);
  const hasConnectedNetwork = options.some(option => option.isConnected);
  const blockedMessageKey = hasConnectedNetwork
    ? "composer.sheet.blocked"
    : "composer.sheet.blockedWithoutAlternative";

  return (
    <ModalSheet
      visible={visible}
      title={t(
        isBlocked && hasConnectedNetwork
          ? "composer.sheet.blockedTitle"
          : "composer.sheet.title"
      )}
      onClose={onClose}
    >
      {isBlocked && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="warning-outline"
            message={t(blockedMessageKey, {
              network: getNetworkName(route.network)
            })}
          />
        </View>
      )}
      <SheetOption
        label={t("composer.sheet.automatic")}
        description={
          isBlocked && route.mode === "auto"
            ? t("composer.sheet.automaticBlocked", {
                network: getNetworkName(route.network)
              })
            : t("composer.sheet.automaticDescription")
        }
        leading={
          <View style={styles.automaticTile}>
            <Icon name="swap-horizontal" color="linkText" />
          </View>
        }
        selected={route.mode === "auto"}
        onPress={() => pinMutation.mutate(null)}
      />
      {options.map(({ network, handle, isConnected }) => (
        <SheetOption
          key={network}
          label={getNetworkName(network)}
          description={isConnected ? handle : t("composer.sheet.disconnected")}
          leading={<NetworkTile network={network} />}
          selected={route.mode === "pinned" && route.network === network}
          trailing={
            !isConnected && (
              <ReconnectButton
                roomId={selectReplyNetwork(thread.rooms, network).roomId}
                onNavigate={request => {
                  onClose();
                  navigation.navigate("ConnectNetwork", request);
                }}
              />
            )
          }
          disabled={!isConnected}
          onPress={() => pinMutation.mutate(network)}
        />
      ))}
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { marginBottom: spacing.sm },
  automaticTile: {
    width: avatarSizes.compact,
    height: avatarSizes.compact,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer
  }
}));
