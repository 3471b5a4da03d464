import type { OutgoingAttachment } from "@sheaf/core/attachments";
import type { Network } from "@sheaf/core/bridges";
import type { PickedFile } from "@sheaf/core/media";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { describeRefusal, describeSendError } from "../../composer/send-errors";

export interface AttachmentDestination {
  roomId: string;
  network: Network;
  replyToEventId?: string | null;
}

export interface AttachmentSelection {
  destination: AttachmentDestination;
  files: PickedFile[];
  isDocument: boolean;
  /** Set for files from another app. It becomes the first caption. */
  sharedText?: string;
}

/** The attachments that have not been queued yet, each with its caption. */
export function useAttachmentDrafts({
  destination,
  files,
  isDocument,
  sharedText = ""
}: AttachmentSelection) {
  const { t } = useTranslation();
  const { attachments } = useSession();
  const { roomId, network, replyToEventId } = destination;
  const [drafts, setDrafts] = useState<OutgoingAttachment[]>(() =>
    files.map((file, index) => ({
      roomId,
      file,
      isDocument,
      caption: index === 0 ? sharedText : "",
      replyToEventId
    }))
  );
  // Unlike `isPending`, this is current for the second tap of a double tap.
  const isSendingRef = useRef(false);

  async function describeFirstRefusal() {
    for (const draft of drafts) {
      const refusal = await attachments.findRefusal(draft);
      if (!refusal) continue;
      const reason = describeRefusal(refusal, network);
      return drafts.length > 1
        ? t("media.compose.refusal", { fileName: draft.file.fileName, reason })
        : reason;
    }
    return null;
  }

  const { data: refusalText } = useQuery({
    queryKey: ["thread", roomId, "attachmentRefusal", drafts],
    queryFn: describeFirstRefusal,
    placeholderData: keepPreviousData,
    gcTime: 0
  });

  function removeFile(file: PickedFile) {
    setDrafts(current => current.filter(draft => draft.file !== file));
  }

  const sendMutation = useMutation({
    mutationFn: async (pendingDrafts: OutgoingAttachment[]) => {
      for (const draft of pendingDrafts) {
        await attachments.sendAttachment(draft);
        removeFile(draft.file);
      }
    },
    onError: () => {
      isSendingRef.current = false;
    }
  });

  return {
    drafts,
    problem:
      refusalText ??
      (sendMutation.error && describeSendError(sendMutation.error, network)),
    canSend: !refusalText && !sendMutation.isPending,
    sendStatus: sendMutation.status,
    removeDraft: ({ file }: OutgoingAttachment) => {
      sendMutation.reset();
      removeFile(file);
    },
    changeCaption: ({ file }: OutgoingAttachment, caption: string) => {
      setDrafts(current =>
        current.map(draft =>
          draft.file === file ? { ...draft, caption } : draft
        )
      );
    },
    sendDrafts: () => {
      if (isSendingRef.current) return;
      isSendingRef.current = true;
      sendMutation.mutate(drafts);
    }
  };
}
