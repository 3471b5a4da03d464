import type { JsonObject } from "../../../test/homeserver";
import {
  buildCommonFeatures,
  SupportLevel
} from "../../../test/interop/mautrix/networks/features";
import { signal } from "../../../test/interop/mautrix/networks/signal";
import { telegram } from "../../../test/interop/mautrix/networks/telegram";
import { whatsapp } from "../../../test/interop/mautrix/networks/whatsapp";
import type { DemoNetwork } from "./types";

const GOOGLE_MESSAGES_FEATURES = {
  ...buildCommonFeatures({ "audio/ogg": SupportLevel.partial }),
  edit: SupportLevel.unsupported,
  poll: SupportLevel.unsupported
};

/** The content of a portal's `com.beeper.room_features`. Null where the bridge declares none. */
export function getNetworkFeatures(
  network: DemoNetwork,
  isGroup: boolean
): JsonObject | null {
  const key = isGroup ? "groupChatFeatures" : "directChatFeatures";
  switch (network) {
    case "whatsapp":
      return whatsapp.definition[key];
    case "signal":
      return signal.definition[key];
    case "telegram":
      return { ...telegram.definition[key], max_text_length: 4096 };
    case "gmessages":
      return GOOGLE_MESSAGES_FEATURES;
    default:
      return null;
  }
}
