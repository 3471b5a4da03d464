import type { SecretStore } from "@sheaf/core/preferences";
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE
} from "react-native-keychain";

// A keychain service holds one value.
const formatService = (name: string) => `app.sheaf.${name}`;

export const secretStore: SecretStore = {
  async getSecret(name) {
    const entry = await getGenericPassword({ service: formatService(name) });
    return entry ? entry.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: formatService(name),
      // Sync must be able to read secrets while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    });
    if (!result)
      throw new Error(`The keychain did not store secret "${name}".`);
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: formatService(name) });
  }
};
