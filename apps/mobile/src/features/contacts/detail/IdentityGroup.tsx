import { CommonActions, useNavigation } from "@react-navigation/native";
import type { Contact, Identity } from "@sheaf/core/contacts";
import { formatHandle } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getNetworkName, NetworkTile } from "../../../components/network";
import {
  ConfirmationSheet,
  InlineButton,
  SettingsGroup
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { CompactRow } from "../../../components/CompactRow";
import { IconCircle } from "../IconCircle";
import { useDecisions } from "../useDecisions";

type ContactNavigation = RootScreenProps<"Contact">["navigation"];

/** A screen that was opened with the ID of an unmerged room would otherwise follow that room. */
function redirectRoutes(
  navigation: ContactNavigation,
  unmergedRoomIds: readonly string[],
  threadId: string
) {
  for (const { key, params } of navigation.getState().routes) {
    if (
      params &&
      "threadId" in params &&
      unmergedRoomIds.includes(String(params.threadId))
    )
      navigation.dispatch({
        ...CommonActions.setParams({ threadId }),
        source: key
      });
  }
}

export function IdentityGroup({
  contact: { thread, identities }
}: {
  contact: Contact;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation<ContactNavigation>();
  const { unmergeMutation } = useDecisions();
  const [selectedIdentity, setSelectedIdentity] = useState<Identity | null>(
    null
  );

  function unmergeIdentity({ roomIds }: Identity) {
    setSelectedIdentity(null);
    const remainingIdentity = identities.find(
      ({ roomId }) => !roomIds.includes(roomId)
    );
    if (!remainingIdentity) return;
    unmergeMutation.mutate(roomIds);
    redirectRoutes(navigation, roomIds, remainingIdentity.roomId);
  }

  return (
    <>
      <SettingsGroup label={t("contacts.detail.identities")}>
        {identities.map(identity => {
          const { roomId, handle, displayName } = identity;
          const network = getNetworkName(identity.network);
          return (
            <CompactRow
              key={roomId}
              leading={<NetworkTile network={identity.network} />}
              title={handle ? formatHandle(handle) : displayName}
              subtitle={
                handle && displayName !== thread.title
                  ? t("contacts.networkAndHandle", {
                      network,
                      handle: displayName
                    })
                  : network
              }
              trailing={
                identities.length > 1 && (
                  <InlineButton
                    label={t("contacts.unmerge.action")}
                    onPress={() => setSelectedIdentity(identity)}
                  />
                )
              }
            />
          );
        })}
        <CompactRow
          leading={<IconCircle icon="git-merge-outline" />}
          title={t("contacts.mergeWith.title")}
          onPress={() =>
            navigation.navigate("MergeWith", { threadId: thread.id })
          }
        />
      </SettingsGroup>
      {selectedIdentity && (
        <ConfirmationSheet
          visible
          title={t("contacts.unmerge.title", {
            network: getNetworkName(selectedIdentity.network)
          })}
          message={t("contacts.unmerge.message", {
            network: getNetworkName(selectedIdentity.network)
          })}
          confirmLabel={t("contacts.unmerge.action")}
          onConfirm={() => unmergeIdentity(selectedIdentity)}
          onClose={() => setSelectedIdentity(null)}
        />
      )}
    </>
  );
}
