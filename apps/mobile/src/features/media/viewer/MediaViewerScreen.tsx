import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useCurrentTime, useSession } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import {
  IconButton,
  LoadErrorView,
  ScreenStateView,
  Text
} from "../../../components/ui";
import { formatDayLabel, formatMessageTime } from "../../../i18n";
import type { RootScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme";
import { getSenderName } from "../../thread/message-summary";
import { MediaScreen } from "../MediaScreen";
import { useShareMessage } from "../useShareMessage";
import { useSaveToLibrary } from "./useSaveToLibrary";
import { ViewerContent } from "./ViewerContent";

export function MediaViewerScreen({
  route,
  navigation
}: RootScreenProps<"MediaViewer">) {
  const { roomId, messageKey } = route.params;
  const { t } = useTranslation();
  const { attachments } = useSession();
  const nowTs = useCurrentTime();
  const shareMessage = useShareMessage();
  const saveMutation = useSaveToLibrary();
  const {
    data: message,
    isError,
    refetch
  } = useQuery({
    queryKey: ["thread", roomId, "attachment", messageKey],
    queryFn: () => attachments.getMessage(roomId, messageKey),
    gcTime: 0
  });
  const goBack = () => navigation.goBack();

  if (!message) {
    return (
      <MediaScreen onClose={goBack}>
        {message === null && (
          <ScreenStateView
            icon="image-outline"
            title={t("media.viewer.missing")}
          />
        )}
        {isError && (
          <LoadErrorView title={t("media.viewer.error")} onRetry={refetch} />
        )}
      </MediaScreen>
    );
  }
  return (
    <MediaScreen
      title={getSenderName(message)}
      subtitle={t("thread.networkAndTime", {
        network: getNetworkName(message.network),
        time: `${formatDayLabel(message.ts, nowTs)} ${formatMessageTime(message.ts)}`
      })}
      actions={
        <>
          <IconButton
            icon="share-outline"
            color="onMedia"
            label={t("media.share")}
            onPress={() => shareMessage(message)}
          />
          <IconButton
            icon="download-outline"
            color="onMedia"
            label={t("media.save")}
            disabled={saveMutation.isPending}
            onPress={() => saveMutation.mutate(message)}
          />
        </>
      }
      sheet={
        <PermissionRefusedSheet
          permission="photos"
          visible={saveMutation.data === "refused"}
          onClose={saveMutation.reset}
        />
      }
      onClose={goBack}
    >
      <ViewerContent message={message} onDismiss={goBack} />
      {message.details.hasCaption && (
        <ScrollView style={styles.caption}>
          <Text color="onMedia" align="center" style={styles.captionText}>
            {message.body}
          </Text>
        </ScrollView>
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0, maxHeight: "20%" },
  captionText: { padding: spacing.lg }
});
