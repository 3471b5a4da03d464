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
