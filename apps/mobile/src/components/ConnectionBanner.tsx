import { useTranslation } from "react-i18next";
import { useCurrentTime, useSession, useSyncStatus } from "../app/hooks";
import { useWindowLayout } from "../theme";
import { Banner, BannerSlot, useIsBesideList } from "./ui";

/** Says why messages are not syncing, and renders nothing while they are or while the list beside it does. */
export function ConnectionBanner({
  offlineMessage
}: {
  offlineMessage?: string;
}) {
  const { t } = useTranslation();
  const { sync } = useSession();
  const status = useSyncStatus();
  const isBesideList = useIsBesideList();
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void sync.syncNow()
  };

  function renderBanner() {
    switch (status.phase) {
      case "initial":
      case "updating":
      case "live":
        return null;
      case "offline":
        return (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message={offlineMessage ?? t("connection.offline")}
          />
        );
      case "unreachable":
        return (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t("connection.unreachable")}
            action={retryAction}
          />
        );
      case "rateLimited":
        return <RateLimitBanner retryTs={status.retryTs} />;
      case "storageFailed":
      case "accountLocked":
        return (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t(`connection.${status.phase}`)}
            action={retryAction}
          />
        );
    }
  }

  if (isBesideList) return null;
  const banner = renderBanner();
  return banner && <BannerSlot>{banner}</BannerSlot>;
}

/** For a list that needs no connection itself, but shows the banner for the detail beside it. */
export function ListPaneConnectionBanner() {
  return useWindowLayout().isSplit && <ConnectionBanner />;
}

function RateLimitBanner({ retryTs }: { retryTs: number }) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime(1000);
  const seconds = Math.max(1, Math.ceil((retryTs - nowTs) / 1000));
  return (
    <Banner
      tone="neutral"
      icon="hourglass-outline"
      message={t("connection.rateLimited", { seconds })}
      spokenMessage={t("connection.busy")}
    />
  );
}
