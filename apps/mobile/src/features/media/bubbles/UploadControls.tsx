import type { AttachmentMessage } from "@sheaf/core/attachments";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { TextStyle } from "react-native";
import { useSession } from "../../../app/hooks";
import { Text, useSnackbar } from "../../../components/ui";
import { describeRefusal } from "../../composer/send-errors";
import { TransferButton } from "../TransferButton";

type QueuedMessage = AttachmentMessage & { txnId: string };

export function isUploading(
  message: AttachmentMessage
): message is QueuedMessage {
  return (
    message.details.source.location === "outbox" &&
    message.sendState !== "failed"
  );
}

export function CancelUploadButton({ message }: { message: QueuedMessage }) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showSnackbar = useSnackbar();
  const cancelMutation = useMutation({
    mutationFn: (txnId: string) => outbox.discardMessage(txnId),
    onSettled: isDiscarded => {
      if (!isDiscarded)
        showSnackbar({ message: t("media.transfer.cancelFailed") });
    }
  });
  return (
    <TransferButton
      source={message.details.source}
      label={t("media.transfer.cancelUpload")}
      onCancel={() => cancelMutation.mutate(message.txnId)}
    />
  );
}

/** Explains a failed attachment that was queued while the homeserver's limit was unknown. */
export function UploadLimitNote({
  message,
  style
}: {
  message: AttachmentMessage;
  style?: TextStyle;
}) {
  const { media } = useSession();
  const hasFailed = message.sendState === "failed";
  const { data: limit } = useQuery({
    queryKey: ["uploadLimit"],
    queryFn: () => media.getUploadLimit(),
    enabled: hasFailed,
    gcTime: 0
  });
  if (!hasFailed || !limit || (message.details.sizeBytes ?? 0) <= limit)
    return null;
  return (
    <Text variant="footnote" color="outgoingSecondary" style={style}>
      {describeRefusal(
        { reason: "fileTooLargeForServer", limit },
        message.network
      )}
    </Text>
  );
}
