import { useNavigation } from "@react-navigation/native";
import type { AccountDevice } from "@sheaf/core/crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { Button, ConfirmationSheet, useSnackbar } from "../../components/ui";
import { AuthenticationPrompt } from "./AuthenticationPrompt";
import { useAuthenticatedAction } from "./useAuthenticatedAction";

/** Signs another device out, after a confirmation and the homeserver's own check. */
export function DeviceSignOut({ device }: { device: AccountDevice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { devices } = useSession().security;
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAuthenticatedAction(
    password => devices.signOutDevice(device.deviceId, password),
    () => {
      showSnackbar({ message: t("security.device.signedOut") });
      if (navigation.isFocused()) navigation.goBack();
    }
  );
  const isConfirmed = action.password !== undefined;

  function confirmSignOut() {
    setIsConfirming(false);
    action.submitAction();
  }

  return (
    <>
      <AuthenticationPrompt action={action} />
      <Button
        label={t("security.device.signOut")}
        variant="destructive"
        busy={action.isPending}
        disabled={!action.canSubmit}
        onPress={
          isConfirmed ? action.submitAction : () => setIsConfirming(true)
        }
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("security.device.signOutTitle", { name: device.name })}
        message={t("security.device.signOutMessage")}
        confirmLabel={t("security.device.confirmSignOut")}
        destructive
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
