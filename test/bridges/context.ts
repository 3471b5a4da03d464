import type { TestHomeserver } from "../homeserver";
import type { BridgeDefinition } from "./definitions";
import type { MatrixUser } from "./matrix-user";

/** The operator's settings. Both are off by default, as in mautrix. */
export interface BridgeSettings {
  /** The bridge joins portals as the user, and sends as the user what they wrote in the network's own app. */
  doublePuppeting?: boolean;
  /** `ghost_extra_profile_info` together with `phone_numbers_in_profile`. */
  phoneNumbersInProfiles?: boolean;
}

export interface BridgeContext {
  homeserver: TestHomeserver;
  definition: BridgeDefinition;
  settings: BridgeSettings;
  user: MatrixUser;
  bot: MatrixUser;
}
