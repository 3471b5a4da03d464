import type { Network } from "@sheaf/core/bridges";
import type { BridgeReference } from "@sheaf/core/contacts";

export interface Destination {
  network: Network;
  /** Null on Matrix itself. */
  botUserId: string | null;
  /** An E.164 number or a Matrix ID. */
  handle: string;
}

export function listPhoneDestinations(
  bridges: readonly BridgeReference[],
  phone: string
): Destination[] {
  return bridges.map(({ botUserId, network }) => ({
    botUserId,
    network,
    handle: phone
  }));
}
