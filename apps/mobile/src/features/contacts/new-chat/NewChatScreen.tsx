import type { PhoneContact } from "@sheaf/core/contacts";
import { formatHandle } from "@sheaf/core/threads";
import type { ThreadSummary } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../../app/hooks";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import { getNetworkName, NetworkTile } from "../../../components/network";
import {
  Avatar,
  Banner,
  Screen,
  Spinner,
  StackHeader
} from "../../../components/ui";
import { i18n } from "../../../i18n";
import type { RootScreenProps } from "../../../navigation/routes";
import { avatarSizes, spacing } from "../../../theme";
import { IconCircle } from "../IconCircle";
import { createChatItem } from "../picker/ChatPicker";
import { PickerFilters } from "../picker/PickerFilters";
import { PickerList, type PickerItem } from "../picker/PickerList";
import { useChatSearch } from "../picker/useChatSearch";
import { listPhoneDestinations, type Destination } from "./destinations";
import { NetworkChoiceSheet } from "./NetworkChoiceSheet";
import { describeNewChatError } from "./new-chat-errors";
import { usePhoneBridges } from "./usePhoneBridges";
import { useRecipients } from "./useRecipients";

function createDestinationItem(
  { network, botUserId, handle }: Destination,
  pending: Destination | null,
  onPress: () => void
): PickerItem {
  return {
    key: `${botUserId} ${handle}`,
    row: {
      leading: <NetworkTile network={network} />,
      title: i18n.t("contacts.newChat.message", {
        recipient: formatHandle(handle)
      }),
      subtitle: i18n.t("contacts.newChat.onNetwork", {
        network: getNetworkName(network)
      }),
      trailing: pending?.handle === handle &&
        pending.botUserId === botUserId && <Spinner />,
      onPress
    }
  };
}

function createContactItem(
  { phone, name, photoUri }: PhoneContact,
  pending: Destination | null,
  onPress: () => void
): PickerItem {
  return {
    key: phone,
    row: {
      leading: (
        <Avatar
          name={name}
          colorKey={phone}
          mxcUrl={null}
          photoUri={photoUri}
          size={avatarSizes.compact}
        />
      ),
      title: name,
      subtitle: formatHandle(phone),
      trailing: pending?.handle === phone && <Spinner />,
      onPress
    }
  };
}

function createGroupItem(onPress: () => void): PickerItem {
  return {
    key: "newGroup",
    row: {
      leading: <IconCircle icon="people-outline" />,
      title: i18n.t("contacts.newGroup.title"),
      onPress
    }
  };
}

function addHeading(heading: string, items: PickerItem[]): PickerItem[] {
  return items.length > 0 ? [{ key: heading, heading }, ...items] : [];
}

export function NewChatScreen({ navigation }: RootScreenProps<"NewChat">) {
  const { t } = useTranslation();
  const { newChats } = useSession();
  const { query, setQuery, networks, chatsQuery } = useChatSearch();
  const phoneNetworks = usePhoneBridges().map(bridge => bridge.network);
  const recipients = useRecipients(query);
  const [selectedContact, setSelectedContact] = useState<PhoneContact | null>(
    null
  );
  const startMutation = useMutation({
    mutationFn: ({ botUserId, handle }: Destination) =>
      botUserId
        ? newChats.startPhoneChat(botUserId, handle)
        : newChats.startMatrixChat(handle)
  });
  const pending = startMutation.isPending ? startMutation.variables : null;
  const openThread = (threadId: string) =>
    navigation.replace("Thread", { threadId });

  // If the pin fails, the thread's chip still shows where a reply goes.
  const routeMutation = useMutation({
    mutationFn: (roomId: string) => newChats.routeRepliesToRoom(roomId)
  });

  function openExistingChat({ id, rooms }: ThreadSummary) {
    const room = rooms.find(({ network }) => network === query.network);
    if (!room) return openThread(id);
    routeMutation.mutate(room.roomId, { onSettled: () => openThread(id) });
  }

  function startChat(destination: Destination) {
    setSelectedContact(null);
    if (!pending) startMutation.mutate(destination, { onSuccess: openThread });
  }

  const items = [
    ...(recipients.canCreateGroup
      ? [createGroupItem(() => navigation.navigate("NewGroup"))]
      : []),
    ...recipients.typedDestinations.map(destination =>
      createDestinationItem(destination, pending, () => startChat(destination))
    ),
    ...addHeading(
      t("contacts.newChat.chats"),
      (chatsQuery.data ?? []).map(thread =>
        createChatItem(thread, () => openExistingChat(thread))
      )
    ),
    ...addHeading(
      t("contacts.newChat.contacts"),
      recipients.contacts.map(contact =>
        createContactItem(contact, pending, () => setSelectedContact(contact))
      )
    )
  ];

  return (
    <Screen>
      <StackHeader
        title={t("contacts.newChat.title")}
        onBack={() => navigation.goBack()}
      />
      <PickerFilters
        placeholder={t("contacts.newChat.placeholder")}
        networks={[...new Set([...networks, ...phoneNetworks])]}
        query={query}
        onChangeQuery={nextQuery => {
          setQuery(nextQuery);
          if (startMutation.isError) startMutation.reset();
        }}
      />
      <ConnectionBanner offlineMessage={t("contacts.newChat.offline")} />
      {startMutation.isError && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeNewChatError(
              startMutation.error,
              startMutation.variables.network
            )}
          />
        </View>
      )}
      <PickerList
        items={items}
        searchQuery={chatsQuery}
        emptyDescription={t(
          recipients.isPhoneNumber
            ? "contacts.newChat.noPhoneNetwork"
            : "contacts.newChat.emptyDescription"
        )}
      />
      {selectedContact && (
        <NetworkChoiceSheet
          name={selectedContact.name}
          destinations={listPhoneDestinations(
            recipients.bridges,
            selectedContact.phone
          )}
          onSelect={startChat}
          onClose={() => setSelectedContact(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
