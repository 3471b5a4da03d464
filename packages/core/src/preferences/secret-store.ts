/** The platform keystore. */
export interface SecretStore {
  /** Null only if the secret does not exist. A keystore that cannot be read rejects. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
