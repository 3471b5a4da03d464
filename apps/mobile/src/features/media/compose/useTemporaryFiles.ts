import type { PickedFile } from "@sheaf/core/media";
import { useEffect } from "react";
import { usePlatform } from "../../../app/hooks";

/** Deletes the picker's copies of `files`, which still have their metadata, on unmount. */
export function useTemporaryFiles(files: readonly PickedFile[] | null): void {
  const { mediaStore, logger } = usePlatform();
  useEffect(
    () => () => {
      for (const { uri } of files ?? []) {
        mediaStore
          .deleteTemporaryFile(uri)
          .catch((error: unknown) =>
            logger.warn("media.deletionFailed", error)
          );
      }
    },
    [files, mediaStore, logger]
  );
}
