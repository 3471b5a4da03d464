export const KNOWN_NETWORKS = [
  "whatsapp",
  "signal",
  "telegram",
  "gmessages",
  "mattermost",
  "sms",
  "matrix"
] as const;

export type KnownNetwork = (typeof KNOWN_NETWORKS)[number];

/** Any further bridge, with its display name after the colon: `other:Discord`. */
export type OtherNetwork = `other:${string}`;

export type Network = KnownNetwork | OtherNetwork;

export type BridgeState = "found" | "connecting" | "connected" | "error";

export function isKnownNetwork(network: Network): network is KnownNetwork {
  return !network.startsWith("other:");
}

export function getOtherNetworkName(network: OtherNetwork): string {
  return network.slice("other:".length);
}

const NETWORKS_BY_PROTOCOL_ID = new Map<string, KnownNetwork>([
  ["whatsapp", "whatsapp"],
  ["signal", "signal"],
  ["telegram", "telegram"],
  ["gmessages", "gmessages"],
  ["gmessages-rcs", "gmessages"],
  ["gmessages-sms", "sms"],
  ["android-sms-mms", "sms"],
  ["mattermost", "mattermost"],
  ["github.com/bostrot/mautrix-mattermost", "mattermost"]
]);

export function getProtocolNetwork(
  protocolId: string,
  displayName: string | null
): Network {
  return (
    NETWORKS_BY_PROTOCOL_ID.get(protocolId) ??
    `other:${displayName ?? protocolId}`
  );
}
