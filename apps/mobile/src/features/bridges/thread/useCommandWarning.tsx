import type { Bridge } from "@sheaf/core/bridges";
import { isBridgeCommand } from "@sheaf/core/outbox";
import type { Thread } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getNetworkName } from "../../../components/network";
import { ConfirmationSheet } from "../../../components/ui";
import { useBridges } from "../useBridges";

export function useCommandWarning(thread: Pick<Thread, "rooms">) {
  const { t } = useTranslation();
  const { data: bridges = [] } = useBridges();
  const [heldMessage, setHeldMessage] = useState<{
    bridge: Bridge;
    sendText: () => void;
  } | null>(null);

  /** Calls `sendText` at once or, for a command, after the user has confirmed. */
  function guardText(roomId: string, text: string, sendText: () => void) {
    const room = thread.rooms.find(candidate => candidate.roomId === roomId);
    const bridge = bridges.find(
      ({ botUserId }) => botUserId === room?.botUserId
    );
    if (bridge && isBridgeCommand(text, bridge.commandPrefix))
      setHeldMessage({ bridge, sendText });
    else sendText();
  }

  function sendHeldMessage() {
    setHeldMessage(null);
    heldMessage?.sendText();
  }

  const warningSheet = heldMessage && (
    <ConfirmationSheet
      visible
      title={t("bridges.commandWarning.title")}
      message={t("bridges.commandWarning.message", {
        network: getNetworkName(heldMessage.bridge.network),
        prefix: heldMessage.bridge.commandPrefix
      })}
      confirmLabel={t("bridges.commandWarning.confirm")}
      cancelLabel={t("bridges.commandWarning.cancel")}
      destructive
      onConfirm={sendHeldMessage}
      onClose={() => setHeldMessage(null)}
    />
  );
  return { guardText, warningSheet };
}
