import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useForegroundEffect } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

interface SpecialAccess {
  hasAccess: () => Promise<boolean>;
  requestAccess: () => Promise<void>;
}

/** An access that Android grants outside the app. It counts as granted until the system has answered. */
export function useSpecialAccess(
  accessName: "batteryExemption" | "exactAlarms",
  { hasAccess, requestAccess }: SpecialAccess
) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { data: isGranted = true, refetch } = useQuery({
    queryKey: ["specialAccess", accessName],
    queryFn: hasAccess,
    gcTime: 0
  });
  useForegroundEffect(() => void refetch());
  const { mutate } = useMutation({
    mutationFn: requestAccess,
    onSuccess: () => refetch(),
    onError: () => showSnackbar({ message: t("permissions.settingsFailed") })
  });
  return { isGranted, requestAccess: () => mutate() };
}
