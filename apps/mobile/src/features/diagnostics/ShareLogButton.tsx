import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform } from "../../app/hooks";
import { Button, useSnackbar } from "../../components/ui";
import {
  readReport,
  shareReport,
  type DiagnosticReport
} from "./diagnostic-report";

interface ShareLogButtonProps {
  variant: "primary" | "text";
  /** Defaults to the log at the time of the press. */
  report?: DiagnosticReport;
}

export function ShareLogButton({ variant, report }: ShareLogButtonProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const shareMutation = useMutation({
    mutationFn: async () =>
      shareReport(platform, report ?? (await readReport(platform))),
    onError: () => showSnackbar({ message: t("diagnostics.shareFailed") })
  });
  return (
    <Button
      icon="share-outline"
      label={t("diagnostics.share")}
      variant={variant}
      busy={shareMutation.isPending}
      onPress={() => shareMutation.mutate()}
    />
  );
}
