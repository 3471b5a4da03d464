import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../app/hooks";
import { Banner } from "../../components/ui";

/** Explains, inside a card, why the actions that need the homeserver are disabled. */
export function UnreachableBanner() {
  const { t } = useTranslation();
  const { phase } = useSyncStatus();
  if (phase !== "offline" && phase !== "unreachable") return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(`connection.${phase}`)}
    />
  );
}
