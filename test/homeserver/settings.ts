/** Read on every request, so a test may change them while the server runs. */
export interface HomeserverSettings {
  servesWellKnown: boolean;
  versions: string[];
  loginMethods: ("password" | "sso")[];
  identityProviders: { id: string; name: string }[];
  maxUploadBytes: number;
}

export function createDefaultSettings(): HomeserverSettings {
  return {
    servesWellKnown: true,
    versions: [
      "r0.6.1",
      ...Array.from({ length: 17 }, (_, index) => `v1.${index + 1}`)
    ],
    loginMethods: ["password"],
    identityProviders: [{ id: "oidc-keycloak", name: "Keycloak" }],
    maxUploadBytes: 50 * 1024 * 1024
  };
}
