import type { Network } from "@sheaf/core/bridges";
import type { BridgeReference, Contact } from "@sheaf/core/contacts";
import { formatHandle } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { getNetworkName, NetworkTile } from "../../../components/network";
import {
  ConfirmationSheet,
  SettingsGroup,
  SettingsRow,
  useSnackbar
} from "../../../components/ui";
import { describeNewChatError } from "../new-chat/new-chat-errors";
import { usePhoneBridges } from "../new-chat/usePhoneBridges";

/** The other bridges echo any number without naming an account. */
const LOOKUP_NETWORKS: Network[] = ["whatsapp", "signal", "telegram"];

interface LookupSheetProps {
  bridge: BridgeReference;
  threadId: string;
  phone: string;
  onClose: () => void;
}

function LookupSheet({ bridge, threadId, phone, onClose }: LookupSheetProps) {
  const { t } = useTranslation();
  const { contacts } = useSession();
  const showSnackbar = useSnackbar();
  const network = getNetworkName(bridge.network);
  const lookupMutation = useMutation({
    mutationFn: async () => {
      const roomId = await contacts.lookUpPhoneNumber(bridge.botUserId, phone);
      // Unlike the number, an explicit merge reaches other devices and overrides an earlier unmerge.
      if (roomId) await contacts.mergeThreads(threadId, roomId);
      return roomId !== null;
    },
    onSuccess: isFound =>
      showSnackbar({
        message: t(
          isFound ? "contacts.lookup.found" : "contacts.lookup.notFound",
          { network }
        )
      }),
    onError: error =>
      showSnackbar({ message: describeNewChatError(error, bridge.network) }),
    onSettled: onClose
  });
  return (
    <ConfirmationSheet
      visible
      title={t("contacts.lookup.title", { network })}
      message={t("contacts.lookup.message", {
        network,
        phone: formatHandle(phone)
      })}
      confirmLabel={t("contacts.lookup.confirm")}
      busy={lookupMutation.isPending}
      onConfirm={() => lookupMutation.mutate()}
      onClose={onClose}
    />
  );
}

/** Offers to find the person's chat on each connected network that the thread lacks. */
export function LookupGroup({
  contact: { thread, identities }
}: {
  contact: Contact;
}) {
  const { t } = useTranslation();
  const [selectedBridge, setSelectedBridge] = useState<BridgeReference | null>(
    null
  );
  const bridges = usePhoneBridges().filter(
    ({ network }) =>
      LOOKUP_NETWORKS.includes(network) &&
      !identities.some(identity => identity.network === network)
  );
  const phone = identities.find(
    identity => identity.botUserId && identity.handle
  )?.handle;
  if (!phone || bridges.length === 0) return null;
  return (
    <>
      <SettingsGroup label={t("contacts.lookup.group")}>
        {bridges.map(bridge => (
          <SettingsRow
            key={bridge.botUserId}
            leading={<NetworkTile network={bridge.network} />}
            title={t("contacts.lookup.action", {
              network: getNetworkName(bridge.network)
            })}
            onPress={() => setSelectedBridge(bridge)}
          />
        ))}
      </SettingsGroup>
      {selectedBridge && (
        <LookupSheet
          bridge={selectedBridge}
          threadId={thread.id}
          phone={phone}
          onClose={() => setSelectedBridge(null)}
        />
      )}
    </>
  );
}
