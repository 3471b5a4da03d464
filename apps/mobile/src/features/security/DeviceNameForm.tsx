import type { AccountDevice } from "@sheaf/core/crypto";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable, useSession } from "../../app/hooks";
import { Button, TextField, useSnackbar } from "../../components/ui";
import { describeSecurityError } from "./security-errors";

/** Synapse refuses a longer name. */
const MAX_NAME_LENGTH = 100;

export function DeviceNameForm({ device }: { device: AccountDevice }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { devices } = useSession().security;
  const isReachable = useIsServerReachable();
  const [name, setName] = useState(device.name);
  const renameMutation = useMutation({
    mutationFn: () => devices.renameDevice(device.deviceId, name),
    onSuccess: () => showSnackbar({ message: t("security.device.renamed") })
  });
  const isChanged = name.trim() !== device.name;
  const canSave = isReachable && isChanged && name.trim() !== "";

  function changeName(text: string) {
    setName(text);
    renameMutation.reset();
  }

  function saveName() {
    if (canSave) renameMutation.mutate();
  }

  return (
    <>
      <TextField
        label={t("security.device.name")}
        icon="pencil-outline"
        value={name}
        error={describeSecurityError(renameMutation.error)}
        maxLength={MAX_NAME_LENGTH}
        readOnly={!isReachable || renameMutation.isPending}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      {isChanged && (
        <Button
          label={t("security.device.saveName")}
          busy={renameMutation.isPending}
          disabled={!canSave}
          onPress={saveName}
        />
      )}
    </>
  );
}
