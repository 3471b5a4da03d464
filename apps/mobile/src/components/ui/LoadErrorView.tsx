import { useTranslation } from "react-i18next";
import { ScreenStateView } from "./ScreenStateView";

interface LoadErrorViewProps {
  title: string;
  description?: string;
  /** Its result is ignored, so a query's `refetch` fits. */
  onRetry: () => unknown;
}

/** Fills a screen whose content could not be read. */
export function LoadErrorView({ onRetry, ...texts }: LoadErrorViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenStateView
      {...texts}
      tone="error"
      icon="alert-circle-outline"
      action={{ label: t("common.retry"), onPress: () => void onRetry() }}
    />
  );
}
