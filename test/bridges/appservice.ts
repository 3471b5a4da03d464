import {
  ApiClient,
  clientPath,
  type AppserviceRegistration,
  type TestHomeserver
} from "../homeserver";
import type { BridgeDefinition } from "./definitions";
import { MatrixUser } from "./matrix-user";

/** Can act as any user without creating a device, which is how mautrix double puppeting works. */
export const doublePuppetRegistration: AppserviceRegistration = {
  id: "doublepuppet",
  asToken: "doublepuppet-as-token",
  senderLocalpart: "doublepuppet-sender",
  userNamespaces: [{ regex: "@.*", exclusive: false }]
};

export function createBridgeRegistration({
  id
}: BridgeDefinition): AppserviceRegistration {
  return {
    id,
    asToken: `${id}-as-token`,
    // Synapse refuses /sync for an appservice's sender, so the bot is a different user.
    senderLocalpart: `${id}-sender`,
    userNamespaces: [
      { regex: `^@${id}bot:.*$`, exclusive: true },
      { regex: `^@${id}_.*$`, exclusive: true }
    ]
  };
}

export async function registerAppserviceUser(
  homeserver: TestHomeserver,
  { asToken }: AppserviceRegistration,
  username: string
): Promise<MatrixUser> {
  const api = new ApiClient({
    baseUrl: homeserver.internalUrl,
    accessToken: asToken
  });
  const response = await api.post<{ user_id: string }>(clientPath`/register`, {
    type: "m.login.application_service",
    username,
    inhibit_login: true
  });
  return new MatrixUser(homeserver, { userId: response.user_id, asToken });
}
