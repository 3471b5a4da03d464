import type { Network } from "@sheaf/core/bridges";
import { SendRefusedError } from "@sheaf/core/outbox";
import { getNetworkName } from "../../components/network";
import { i18n } from "../../i18n";

/** Tells the user why a message for `network` did not enter the outbox. */
export function describeSendError(error: Error, network: Network): string {
  const reason =
    error instanceof SendRefusedError ? error.reason : "storageFailed";
  return i18n.t(`composer.sendErrors.${reason}`, {
    network: getNetworkName(network)
  });
}
