import { useTranslation } from "react-i18next";
import { Banner, BannerSlot, LoadErrorView } from "../../components/ui";
import type { Inbox } from "./useInbox";

/** Reports a failed read above the threads that were loaded before it. */
export function InboxErrorBanner({ inbox }: { inbox: Inbox }) {
  const { t } = useTranslation();
  if (!inbox.isError || inbox.threads.length === 0) return null;
  return (
    <BannerSlot>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t("inbox.error.title")}
        action={{ label: t("common.retry"), onPress: inbox.retryLoad }}
      />
    </BannerSlot>
  );
}

export function InboxErrorView({ inbox }: { inbox: Inbox }) {
  const { t } = useTranslation();
  return (
    <LoadErrorView
      title={t("inbox.error.title")}
      description={t("inbox.error.description")}
      onRetry={inbox.retryLoad}
    />
  );
}
