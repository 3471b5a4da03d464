import type { SecretStore } from "@sheaf/core/preferences";

export interface MemorySecretStore extends SecretStore {
  secrets: Map<string, string>;
}

export function createMemorySecretStore(): MemorySecretStore {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async name => secrets.get(name) ?? null,
    async setSecret(name, value) {
      secrets.set(name, value);
    },
    async deleteSecret(name) {
      secrets.delete(name);
    }
  };
}
