import { formatCoordinates, type Coordinates } from "@sheaf/core/location";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { usePlatform } from "../../app/hooks";
import { useSnackbar, type Action } from "../../components/ui";

export function useLocationActions(
  coordinates: Coordinates
): Record<"openAction" | "copyAction", Action> {
  const { t } = useTranslation();
  const { openMapsApp, clipboard } = usePlatform();
  const showSnackbar = useSnackbar();
  const openMutation = useMutation({
    mutationFn: () => openMapsApp(coordinates),
    onError: () => showSnackbar({ message: t("location.noMapsApp") })
  });

  function copyCoordinates() {
    clipboard.writeText(formatCoordinates(coordinates));
    showSnackbar({ message: t("location.copied") });
  }

  return {
    openAction: {
      label: t("location.openMapsApp"),
      onPress: () => openMutation.mutate()
    },
    copyAction: { label: t("location.copy"), onPress: copyCoordinates }
  };
}
