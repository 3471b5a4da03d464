import { isAttachmentMessage } from "@sheaf/core/attachments";
import type { Message } from "@sheaf/core/messages";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

/** Opens the system's share sheet with the message's file, or else its text. */
export function useShareMessage(): (message: Message) => void {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { media } = useSession();
  const showSnackbar = useSnackbar();

  async function shareMessage(message: Message) {
    if (!isAttachmentMessage(message)) return sharing.shareText(message.body);
    const { fileName, mimeType } = message.details;
    const uri = await media.exportFile(message.details);
    await sharing.shareFile({ uri, fileName, mimeType });
  }

  return useMutation({
    mutationFn: shareMessage,
    onError: () => showSnackbar({ message: t("media.shareFailed") })
  }).mutate;
}
