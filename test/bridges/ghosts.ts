import { createBridgeRegistration, registerAppserviceUser } from "./appservice";
import type { BridgeContext } from "./context";
import { OWN_PHONE_NUMBER, type RemoteContact } from "./definitions";
import type { MatrixUser } from "./matrix-user";

export interface Ghost {
  user: MatrixUser;
  remoteId: string;
  displayName: string;
  avatarUrl?: string;
}

/** The specification's mapping from any text to the characters of a localpart. */
function encodeLocalpart(remoteId: string): string {
  return remoteId
    .replace(/[A-Z_]/g, character => `_${character.toLowerCase()}`)
    .replace(/[^a-z0-9._+-]/gu, character =>
      Buffer.from(character).toString("hex").replace(/../g, "=$&")
    );
}

/** Registers each remote contact's ghost on first use. */
export class Ghosts {
  private readonly ghostsByRemoteId = new Map<string, Promise<Ghost>>();

  constructor(private readonly context: BridgeContext) {}

  getGhost(contact: RemoteContact): Promise<Ghost> {
    const remoteId =
      contact.remoteId ?? this.context.definition.getRemoteId(contact);
    const ghost =
      this.ghostsByRemoteId.get(remoteId) ??
      this.registerGhost(remoteId, contact);
    this.ghostsByRemoteId.set(remoteId, ghost);
    return ghost;
  }

  async getOwnGhost(): Promise<Ghost> {
    const { user, definition } = this.context;
    const { displayname } = await user.getProfile();
    return this.getGhost({
      name: String(displayname),
      phoneNumber: OWN_PHONE_NUMBER,
      remoteId: definition.login.ownRemoteId
    });
  }

  private async registerGhost(
    remoteId: string,
    { name, phoneNumber, avatarUrl }: RemoteContact
  ): Promise<Ghost> {
    const { homeserver, definition, settings } = this.context;
    const username = `${definition.id}_${encodeLocalpart(remoteId)}`;
    const user = await registerAppserviceUser(
      homeserver,
      createBridgeRegistration(definition),
      username
    );
    const displayName = name + (definition.ghostNameSuffix ?? "");
    await user.setProfile({ displayname: displayName, avatar_url: avatarUrl });
    if (settings.phoneNumbersInProfiles) {
      await user.setProfile({
        "com.beeper.bridge.remote_id": remoteId,
        "com.beeper.bridge.network": definition.id,
        "com.beeper.bridge.service": definition.id,
        "com.beeper.bridge.identifiers": phoneNumber
          ? [`tel:${phoneNumber}`]
          : undefined
      });
    }
    return { user, remoteId, displayName, avatarUrl };
  }
}
