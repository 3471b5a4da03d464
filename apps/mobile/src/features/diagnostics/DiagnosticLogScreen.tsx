import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform } from "../../app/hooks";
import {
  ListSkeleton,
  LoadErrorView,
  Screen,
  ScreenStateView,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { readReport } from "./diagnostic-report";
import { ReportPreview } from "./ReportPreview";

export function DiagnosticLogScreen({
  navigation
}: RootScreenProps<"DiagnosticLog">) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { data, status, refetch } = useQuery({
    queryKey: ["diagnosticReport"],
    queryFn: () => readReport(platform),
    gcTime: 0
  });

  function renderContent() {
    if (status === "pending") return <ListSkeleton />;
    if (status === "error")
      return <LoadErrorView title={t("diagnostics.error")} onRetry={refetch} />;
    if (data.entries.length === 0)
      return (
        <ScreenStateView
          icon="pulse-outline"
          title={t("diagnostics.empty")}
          description={t("diagnostics.emptyDescription")}
        />
      );
    return <ReportPreview report={data} />;
  }

  return (
    <Screen>
      <StackHeader
        title={t("diagnostics.title")}
        onBack={() => navigation.goBack()}
      />
      {renderContent()}
    </Screen>
  );
}
