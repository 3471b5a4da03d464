import { getDownloadFailure, type Attachment } from "@sheaf/core/media";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";
import type { MediaProblem } from "../useDownloadProblem";

export function useOpenFile(attachment: Attachment) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { media } = useSession();
  const showSnackbar = useSnackbar();
  const { source, fileName, mimeType } = attachment;
  const exportMutation = useMutation({
    mutationFn: () => media.exportFile(attachment)
  });
  const openMutation = useMutation({
    mutationFn: (uri: string) => sharing.openFile({ uri, fileName, mimeType }),
    onError: () => showSnackbar({ message: t("media.openFailed") })
  });

  function openFile() {
    if (exportMutation.isPending) return;
    // This callback is skipped after an unmount, so the file does not open over another screen.
    exportMutation.mutate(undefined, {
      onSuccess: uri => openMutation.mutate(uri)
    });
  }

  const { error } = exportMutation;
  const problem: MediaProblem | null =
    error && (getDownloadFailure(error) ?? "failed");
  return {
    openFile,
    cancelDownload: () => media.cancelDownload(source),
    isDownloading: exportMutation.isPending,
    problem
  };
}
