import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppServices } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

/** Wipes the session and the settings, which returns the app to Server setup. */
export function useSignOut() {
  const { t } = useTranslation();
  const { platform, sessionManager, appearance } = useAppServices();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: async () => {
      await sessionManager.signOut();
      appearance.setValue("system");
      platform.settingsStore.deleteAllValues();
    },
    onError: () => showSnackbar({ message: t("auth.signOut.failed") })
  });
}
