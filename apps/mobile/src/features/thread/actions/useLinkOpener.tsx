import type { Link } from "@sheaf/core/rich-text";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { ConfirmationSheet, useSnackbar } from "../../../components/ui";

/** Opens links in another app. One whose text hides its address is confirmed first, in `linkSheet`. */
export function useLinkOpener() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [unconfirmedUrl, setUnconfirmedUrl] = useState<string | null>(null);

  const openLink = useCallback(
    ({ url, isDisguised }: Link) => {
      setUnconfirmedUrl(isDisguised ? url : null);
      if (isDisguised) return;
      // The error is not logged, because it quotes the URL.
      Linking.openURL(url).catch(() =>
        showSnackbar({ message: t("thread.link.failed") })
      );
    },
    [showSnackbar, t]
  );

  const linkSheet = unconfirmedUrl !== null && (
    <ConfirmationSheet
      visible
      title={t("thread.link.confirmTitle")}
      message={unconfirmedUrl}
      confirmLabel={t("thread.link.open")}
      onConfirm={() => openLink({ url: unconfirmedUrl, isDisguised: false })}
      onClose={() => setUnconfirmedUrl(null)}
    />
  );
  return { openLink, linkSheet };
}
