import { useIsFocused } from "@react-navigation/native";
import { MAX_CACHE_BYTES } from "@sheaf/core/media";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import {
  ConfirmationSheet,
  IconTile,
  SettingsRow,
  useSnackbar
} from "../../components/ui";
import { formatFileSize } from "../../i18n/file-size";

/** The size of the media cache, and the way to clear it. */
export function StorageRow() {
  const { t } = useTranslation();
  const { media } = useSession();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: usedSize, isError } = useQuery({
    queryKey: ["media", "cacheSize"],
    queryFn: () => media.getCacheSize(),
    select: formatFileSize,
    // The Settings tab stays mounted, so the size is measured on each visit.
    enabled: useIsFocused(),
    staleTime: 0
  });
  const clearMutation = useMutation({
    mutationFn: () => media.clearCache(),
    onSettled: (_result, error) => {
      setIsSheetVisible(false);
      showSnackbar({
        message: t(
          error ? "media.storage.clearFailed" : "media.storage.cleared"
        )
      });
      // These queries hold the URIs of deleted files.
      for (const topic of ["media", "avatar"])
        void queryClient.resetQueries({ queryKey: [topic] });
    }
  });

  return (
    <>
      <SettingsRow
        leading={<IconTile icon="pie-chart-outline" tint="cyan" />}
        title={t("media.storage.title")}
        value={isError ? t("media.storage.unknown") : usedSize}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        visible={isSheetVisible}
        title={
          usedSize
            ? t("media.storage.usage", {
                used: usedSize,
                limit: formatFileSize(MAX_CACHE_BYTES)
              })
            : t("media.storage.title")
        }
        message={t("media.storage.explanation")}
        confirmLabel={t("media.storage.clear")}
        busy={clearMutation.isPending}
        onConfirm={() => clearMutation.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
