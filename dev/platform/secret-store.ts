import type { SecretStore } from "@sheaf/core/preferences";

const KEY_PREFIX = "secret:";

/** Unlike the phone's keychain, `localStorage` is not encrypted. */
export const secretStore: SecretStore = {
  getSecret: async name => localStorage.getItem(KEY_PREFIX + name),
  setSecret: async (name, value) =>
    localStorage.setItem(KEY_PREFIX + name, value),
  deleteSecret: async name => localStorage.removeItem(KEY_PREFIX + name)
};
