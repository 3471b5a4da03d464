import type { AttachmentMessage } from "@sheaf/core/attachments";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useSession } from "../../../app/hooks";

export interface ViewerPage {
  /** Relative to the page that the viewer opened on, so that new messages do not shift it. */
  index: number;
  message: AttachmentMessage;
  previous: AttachmentMessage | null;
  next: AttachmentMessage | null;
}

export type PageDirection = "previous" | "next";

export const INDEX_STEPS = { previous: -1, next: 1 };

/** The viewer's current page, which is null once its message has been deleted. */
export function useViewerPage(initialMessage: {
  roomId: string;
  messageKey: string;
}) {
  const { attachments } = useSession();
  const [selection, setSelection] = useState({ ...initialMessage, index: 0 });
  const { roomId, messageKey, index } = selection;

  async function readPage(): Promise<ViewerPage | null> {
    const [message, adjacentMedia] = await Promise.all([
      attachments.getMessage(roomId, messageKey),
      attachments.getAdjacentMedia(roomId, messageKey)
    ]);
    return message && { index, message, ...adjacentMedia };
  }

  const {
    data: page,
    isError,
    refetch
  } = useQuery({
    queryKey: ["thread", roomId, "viewerPage", messageKey, index],
    queryFn: readPage,
    placeholderData: keepPreviousData,
    gcTime: 0
  });

  function changePage(direction: PageDirection) {
    const message = page?.[direction];
    if (!message) return;
    setSelection({
      roomId: message.roomId,
      messageKey: message.key,
      index: page.index + INDEX_STEPS[direction]
    });
  }

  return { page, isError, refetch, changePage };
}
