import { createHash } from "node:crypto";

/** The user's own number on every network that has one. */
export const OWN_PHONE_NUMBER = "+4915550000009";

export interface RemoteContact {
  name: string;
  /** In E.164 format. Whether Matrix can see it depends on the bridge. */
  phoneNumber?: string;
  /** An `mxc://` URI. */
  avatarUrl?: string;
  /** The ID on the remote network. By default it is derived from `phoneNumber`, or else `name`. */
  remoteId?: string;
}

/** What distinguishes one mautrix bridge from another, with default settings. */
export interface BridgeDefinition {
  /** The appservice ID. The bot is `{id}bot`, and a ghost is `{id}_{remote ID}`. */
  id: string;
  displayName: string;
  commandPrefix: string;
  /** The `protocol.id` of a portal. */
  protocolId: string;
  /** The user's account on the remote network. */
  login: { id: string; name: string; ownRemoteId: string };
  ghostNameSuffix?: string;
  /** The power level of every ghost but the user's own. */
  contactPowerLevel?: number;
  /** Whether the user's own ghost is absent from a portal until its first message. */
  ownGhostJoinsLate?: boolean;
  /** Event types that need another power level than the default in a direct chat. */
  directEventLevels?: Record<string, number>;
  getRemoteId(contact: RemoteContact): string;
  getDirectChannelId(remoteId: string): string;
  getGroupChannelId(name: string): string;
  getDirectTopic?(contact: RemoteContact): string;
}

function deriveHex(seed: string, length: number): string {
  return createHash("sha256").update(seed).digest("hex").slice(0, length);
}

function deriveDigits(seed: string, length: number): string {
  return BigInt(`0x${deriveHex(seed, 32)}`)
    .toString()
    .slice(0, length);
}

function deriveUuid(seed: string): string {
  return deriveHex(seed, 32).replace(
    /^(.{8})(.{4})(.{4})(.{4})/,
    "$1-$2-$3-$4-"
  );
}

function getSeed({ phoneNumber, name }: RemoteContact): string {
  return phoneNumber ?? name;
}

function createLogin(id: string, name = OWN_PHONE_NUMBER) {
  return { id, name, ownRemoteId: id };
}

const whatsapp: BridgeDefinition = {
  id: "whatsapp",
  displayName: "WhatsApp",
  commandPrefix: "!wa",
  protocolId: "whatsapp",
  login: createLogin(OWN_PHONE_NUMBER.slice(1)),
  ghostNameSuffix: " (WA)",
  getRemoteId: ({ phoneNumber, name }) =>
    phoneNumber?.slice(1) ?? `lid-${deriveDigits(name, 15)}`,
  getDirectChannelId: remoteId =>
    remoteId.startsWith("lid-")
      ? `${remoteId.slice("lid-".length)}@lid`
      : `${remoteId}@s.whatsapp.net`,
  getGroupChannelId: name => `120363${deriveDigits(name, 12)}@g.us`,
  getDirectTopic: () => "WhatsApp private chat"
};

const signal: BridgeDefinition = {
  id: "signal",
  displayName: "Signal",
  commandPrefix: "!signal",
  protocolId: "signal",
  login: createLogin(deriveUuid(OWN_PHONE_NUMBER)),
  directEventLevels: { "m.room.topic": 0 },
  getRemoteId: contact => deriveUuid(getSeed(contact)),
  getDirectChannelId: remoteId => remoteId,
  getGroupChannelId: name =>
    Buffer.from(deriveHex(name, 64), "hex").toString("base64"),
  getDirectTopic: ({ phoneNumber }) =>
    phoneNumber
      ? `Signal private chat with ${phoneNumber}`
      : "Signal private chat"
};

const telegram: BridgeDefinition = {
  id: "telegram",
  displayName: "Telegram",
  commandPrefix: "!tg",
  protocolId: "telegram",
  login: createLogin(deriveDigits(OWN_PHONE_NUMBER, 10)),
  getRemoteId: contact => deriveDigits(getSeed(contact), 10),
  getDirectChannelId: remoteId => `user:${remoteId}`,
  getGroupChannelId: name => `chat:${deriveDigits(name, 10)}`
};

const gmessages: BridgeDefinition = {
  id: "gmessages",
  displayName: "Google Messages",
  commandPrefix: "!gm",
  protocolId: "gmessages-rcs",
  login: {
    id: `user@example.com/${OWN_PHONE_NUMBER.slice(1)}`,
    name: "user@example.com",
    ownRemoteId: "1.1"
  },
  contactPowerLevel: 50,
  ownGhostJoinsLate: true,
  getRemoteId: contact => `1.${deriveDigits(getSeed(contact), 9)}`,
  // A conversation ID does not name the participant.
  getDirectChannelId: remoteId => `1.${deriveDigits(remoteId, 8)}`,
  getGroupChannelId: name => `1.${deriveDigits(name, 8)}`
};

const mattermost: BridgeDefinition = {
  id: "mattermost",
  displayName: "Mattermost",
  commandPrefix: "!mattermost",
  protocolId: "mattermost",
  login: createLogin(deriveHex("user", 26), "user"),
  getRemoteId: ({ name }) => deriveHex(name, 26),
  getDirectChannelId: remoteId => deriveHex(remoteId, 26),
  getGroupChannelId: name => deriveHex(name, 26)
};

const sms: BridgeDefinition = {
  id: "android-sms-mms",
  displayName: "Android SMS/MMS",
  commandPrefix: "!sms",
  protocolId: "android-sms-mms",
  login: createLogin(OWN_PHONE_NUMBER),
  getRemoteId: contact => getSeed(contact).replace("+", "=2b"),
  // The parts identify the phone, the SIM card and Android's thread.
  getDirectChannelId: remoteId =>
    `thread-5f1c09ab-1-${deriveDigits(remoteId, 8)}`,
  getGroupChannelId: name => `thread-5f1c09ab-1-${deriveDigits(name, 8)}`
};

/** Stands for any bridge that the app does not know. */
const discord: BridgeDefinition = {
  id: "discord",
  displayName: "Discord",
  commandPrefix: "!discord",
  protocolId: "discord",
  login: createLogin(deriveDigits("user", 18), "user"),
  getRemoteId: ({ name }) => deriveDigits(name, 18),
  getDirectChannelId: remoteId => deriveDigits(remoteId, 18),
  getGroupChannelId: name => deriveDigits(name, 18)
};

export const bridgeDefinitions = {
  whatsapp,
  signal,
  telegram,
  gmessages,
  mattermost,
  sms,
  discord
};

export type BridgeName = keyof typeof bridgeDefinitions;
