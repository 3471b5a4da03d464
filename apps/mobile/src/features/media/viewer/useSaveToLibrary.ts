import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";

export function useSaveToLibrary() {
  const { t } = useTranslation();
  const { permissions, sharing } = usePlatform();
  const { media } = useSession();
  const showSnackbar = useSnackbar();

  async function saveAttachment({ kind, details }: AttachmentMessage) {
    if (!(await permissions.requestPermission("photos"))) return "refused";
    const uri = await media.exportFile(details);
    await sharing.saveToLibrary(uri, kind === "video" ? "video" : "photo");
    showSnackbar({ message: t("media.saved") });
    return "saved";
  }

  return useMutation({
    mutationFn: saveAttachment,
    onError: () => showSnackbar({ message: t("media.saveFailed") })
  });
}
