import type { JsonObject } from "../homeserver";
import type { BridgeContext } from "./context";
import type { Ghost } from "./ghosts";

export interface PortalInfo {
  channelId: string;
  /** Absent for an ordinary group. */
  roomType?: "dm" | "group_dm";
  name?: string;
  topic?: string;
  avatarUrl?: string;
  protocolId?: string;
  loginId?: string;
  contacts: Ghost[];
  /** The user's own ghost, if it is a member from the start. */
  ownGhost?: Ghost;
}

/** The two state events that identify a portal. They have the same content. */
export function buildBridgeInfoEvents(
  { homeserver, definition, bot }: BridgeContext,
  portal: PortalInfo
) {
  const content = {
    bridgebot: bot.userId,
    creator: bot.userId,
    protocol: {
      id: portal.protocolId ?? definition.protocolId,
      displayname: definition.displayName
    },
    channel: {
      id: portal.channelId,
      displayname: portal.name,
      avatar_url: portal.avatarUrl,
      "fi.mau.receiver":
        portal.loginId ?? (portal.roomType && definition.login.id)
    },
    "com.beeper.room_type": portal.roomType && "dm",
    "com.beeper.room_type.v2": portal.roomType
  };
  return ["m.bridge", "uk.half-shot.bridge"].map(type => ({
    type,
    state_key: `${homeserver.serverName}/${definition.id}`,
    content
  }));
}

function buildPowerLevels(
  { definition }: BridgeContext,
  { roomType, contacts }: PortalInfo
): JsonObject {
  const level = definition.contactPowerLevel;
  return {
    users: Object.fromEntries(
      level ? contacts.map(({ user }) => [user.userId, level]) : []
    ),
    events: {
      "m.room.encryption": 100,
      "m.room.server_acl": 100,
      "m.room.tombstone": 100,
      ...(roomType === "dm" && definition.directEventLevels)
    }
  };
}

/** The body of the bot's `/createRoom` request. */
export function buildPortalConfig(
  context: BridgeContext,
  portal: PortalInfo
): JsonObject {
  const { name, topic, avatarUrl, ownGhost } = portal;
  const serviceMembers = [
    context.bot.userId,
    ...(ownGhost ? [ownGhost.user.userId] : [])
  ];
  return {
    name,
    topic,
    power_level_content_override: buildPowerLevels(context, portal),
    initial_state: [
      ...buildBridgeInfoEvents(context, portal),
      {
        type: "io.element.functional_members",
        content: { service_members: serviceMembers }
      },
      ...(avatarUrl
        ? [{ type: "m.room.avatar", content: { url: avatarUrl } }]
        : [])
    ]
  };
}
