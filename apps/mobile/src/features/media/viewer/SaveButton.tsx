import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../../app/hooks";
import { PermissionRefusedSheet } from "../../../components/PermissionRefusedSheet";
import { IconButton, useSnackbar } from "../../../components/ui";

export function SaveButton({ message }: { message: AttachmentMessage }) {
  const { t } = useTranslation();
  const { permissions, sharing } = usePlatform();
  const { media } = useSession();
  const showSnackbar = useSnackbar();

  async function saveAttachment() {
    if (!(await permissions.requestPermission("photos"))) return "refused";
    const uri = await media.exportFile(message.details);
    await sharing.saveToLibrary(
      uri,
      message.kind === "video" ? "video" : "photo"
    );
    showSnackbar({ message: t("media.saved") });
    return "saved";
  }

  const saveMutation = useMutation({
    mutationFn: saveAttachment,
    onError: () => showSnackbar({ message: t("media.saveFailed") })
  });
  return (
    <>
      <IconButton
        icon="download-outline"
        color="onMedia"
        label={t("media.save")}
        disabled={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
      <PermissionRefusedSheet
        permission="photos"
        visible={saveMutation.data === "refused"}
        onClose={saveMutation.reset}
      />
    </>
  );
}
