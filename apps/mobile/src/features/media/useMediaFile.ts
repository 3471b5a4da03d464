import { getSourceId, type MediaSource } from "@sheaf/core/media";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useSession } from "../../app/hooks";

/** A larger preview downloads only when the user opens it. */
const MAX_PREVIEW_BYTES = 10 * 1024 * 1024;

/**
 * The local URI of `source`. The last URI stays while a staged file is replaced
 * by its upload, so a recycled component needs its message's key.
 */
export function useMediaFile(source: MediaSource | null, maxBytes?: number) {
  const { media } = useSession();
  return useQuery({
    queryKey: ["media", source && getSourceId(source), maxBytes],
    queryFn: source ? () => media.loadFile(source, maxBytes) : skipToken,
    placeholderData: keepPreviousData,
    // The cache may evict a file that is not on screen.
    gcTime: 0
  });
}

export function usePreviewFile(source: MediaSource | null) {
  return useMediaFile(source, MAX_PREVIEW_BYTES);
}

/** The completed fraction of the upload or download of `source`. */
export function useTransferProgress(source: MediaSource): number {
  const { progress } = useSession().media;
  const sourceId = getSourceId(source);
  return useSyncExternalStore(
    progress.subscribe,
    () => progress.getValue().get(sourceId) ?? 0
  );
}
