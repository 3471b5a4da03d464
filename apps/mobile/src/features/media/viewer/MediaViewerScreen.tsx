import { useTranslation } from "react-i18next";
import { useCurrentTime } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import {
  IconButton,
  LoadErrorView,
  ScreenStateView,
  useAnnouncement
} from "../../../components/ui";
import { formatDayLabel, formatMessageTime } from "../../../i18n";
import type { RootScreenProps } from "../../../navigation/routes";
import { getSenderName, summarizeMessage } from "../../thread/message-summary";
import { MediaScreen } from "../MediaScreen";
import { useShareMessage } from "../useShareMessage";
import { MediaPager } from "./MediaPager";
import { useSaveToLibrary } from "./useSaveToLibrary";
import { useViewerPage } from "./useViewerPage";

export function MediaViewerScreen({
  route,
  navigation
}: RootScreenProps<"MediaViewer">) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const shareMessage = useShareMessage();
  const saveMutation = useSaveToLibrary();
  const { page, isError, refetch, changePage } = useViewerPage(route.params);
  const message = page?.message;
  useAnnouncement(
    message &&
      t("media.viewer.announcement", {
        summary: summarizeMessage(message).text,
        sender: getSenderName(message),
        time: formatMessageTime(message.ts)
      })
  );
  const goBack = () => navigation.goBack();

  if (!message) {
    return (
      <MediaScreen onClose={goBack}>
        {page === null && (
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
      <MediaPager page={page} onChangePage={changePage} onDismiss={goBack} />
    </MediaScreen>
  );
}
