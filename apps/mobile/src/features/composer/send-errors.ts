import type { Network } from "@sheaf/core/bridges";
import type { SendRefusal } from "@sheaf/core/messages";
import { SendRefusedError } from "@sheaf/core/outbox";
import { getNetworkName } from "../../components/network";
import { formatDuration, i18n } from "../../i18n";
import { formatFileSize } from "../../i18n/file-size";

function formatLimit({ reason, limit = 0 }: SendRefusal): string {
  switch (reason) {
    case "fileTooLargeForNetwork":
    case "fileTooLargeForServer":
      return formatFileSize(limit);
    case "editTooOld":
    case "deletionTooOld":
      return formatDuration(limit);
    default:
      return limit.toLocaleString(i18n.language);
  }
}

export function describeRefusal(
  refusal: SendRefusal,
  network: Network
): string {
  return i18n.t(`composer.sendErrors.${refusal.reason}`, {
    network: getNetworkName(network),
    limit: formatLimit(refusal)
  });
}

/** Tells the user why a message for `network` did not enter the outbox. */
export function describeSendError(error: Error, network: Network): string {
  return error instanceof SendRefusedError
    ? describeRefusal(error, network)
    : i18n.t("composer.sendErrors.storageFailed");
}
