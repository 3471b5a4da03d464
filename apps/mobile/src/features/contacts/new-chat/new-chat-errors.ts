import { BridgeCommandError } from "@sheaf/core/bridge-management";
import type { Network } from "@sheaf/core/bridges";
import { NewChatError } from "@sheaf/core/contacts";
import { getNetworkName } from "../../../components/network";
import { i18n } from "../../../i18n";

function getErrorKey(error: unknown, network: Network) {
  if (error instanceof NewChatError)
    return error.reason === "notFound" && network === "matrix"
      ? "userNotFound"
      : error.reason;
  if (error instanceof BridgeCommandError && error.reason !== "offline")
    return error.reason === "notResponding" ? error.reason : "bridgeRefused";
  return "requestFailed";
}

export function describeNewChatError(error: unknown, network: Network): string {
  return i18n.t(`contacts.newChat.errors.${getErrorKey(error, network)}`, {
    network: getNetworkName(network)
  });
}
