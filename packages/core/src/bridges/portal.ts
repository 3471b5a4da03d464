import { readObject, readString, type StateEvent } from "../matrix";
import { isDefaultGhostId } from "./ghost-id";
import { getProtocolNetwork, type Network } from "./network";

export const PORTAL_EVENT_TYPES = ["m.bridge", "uk.half-shot.bridge"];

const LEGACY_TELEGRAM_STATE_KEY_PREFIX = "net.maunium.telegram://";

/** What a trusted bridge says about a room. */
export interface Portal {
  botUserId: string;
  protocolId: string;
  network: Network;
  channelId: string;
  channelName: string | null;
  channelAvatarUrl: string | null;
  /** The login that owns the room. Null in a group that several logins share. */
  loginId: string | null;
  /** `dm`, `group_dm` or a kind of space. Null for a group. */
  roomType: string | null;
}

/** Null unless the bridge itself sent `event`, since any room creator can write this state. */
export function parsePortal(
  { content, sender, state_key }: StateEvent,
  trustedBotIds: ReadonlySet<string>
): Portal | null {
  const botUserId = readString(content, "bridgebot");
  const protocol = readObject(content, "protocol");
  const protocolId = readString(protocol, "id");
  const channel = readObject(content, "channel");
  const channelId =
    typeof channel?.id === "number"
      ? String(channel.id)
      : readString(channel, "id");
  if (!botUserId || !protocolId || !channelId || !trustedBotIds.has(botUserId))
    return null;

  // The Python Telegram bridge creates a direct chat as the ghost and sets no room type.
  const isLegacyDirectChat =
    protocolId === "telegram" &&
    state_key.startsWith(LEGACY_TELEGRAM_STATE_KEY_PREFIX) &&
    isDefaultGhostId(botUserId, sender);
  if (sender !== botUserId && !isLegacyDirectChat) return null;

  return {
    botUserId,
    protocolId,
    network: getProtocolNetwork(
      protocolId,
      readString(protocol, "displayname")
    ),
    channelId,
    channelName: readString(channel, "displayname"),
    channelAvatarUrl: readString(channel, "avatar_url"),
    loginId: readString(channel, "fi.mau.receiver"),
    roomType: isLegacyDirectChat
      ? "dm"
      : readString(content, "com.beeper.room_type.v2")
  };
}

/** The remote ID of a direct chat's other person. Null where the channel ID does not name them. */
export function getPeerRemoteId({ network, channelId }: Portal): string | null {
  switch (network) {
    case "whatsapp": {
      const [user = "", server] = channelId.split("@");
      return server === "s.whatsapp.net" ? user : `${server}-${user}`;
    }
    case "signal":
      return channelId.replace(/^PNI:/, "pni_");
    case "telegram":
      return channelId.replace(/^user:/, "");
    default:
      return null;
  }
}
