import { usePlatform, useSession } from "../../app/hooks";

export const PROMPTED_DEVICE_KEY = "verificationPromptDeviceId";

/** Each new device opens on Verify device until the user verifies or skips. */
export function useVerificationPrompt() {
  const { settingsStore } = usePlatform();
  const { deviceId } = useSession().account;
  return {
    isPending: settingsStore.getString(PROMPTED_DEVICE_KEY) !== deviceId,
    dismissPrompt: () => settingsStore.setString(PROMPTED_DEVICE_KEY, deviceId)
  };
}
