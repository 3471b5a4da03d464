import type { PhoneContact } from "@sheaf/core/contacts";
import type { ThreadSummary } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import {
  Banner,
  BannerSlot,
  Screen,
  StackHeader
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { createChatItem } from "../picker/ChatPicker";
import { PickerFilters } from "../picker/PickerFilters";
import { PickerList } from "../picker/PickerList";
import { useChatSearch } from "../picker/useChatSearch";
import { listPhoneDestinations, type Destination } from "./destinations";
import { NetworkChoiceSheet } from "./NetworkChoiceSheet";
import { describeNewChatError } from "./new-chat-errors";
import {
  addHeading,
  createContactItem,
  createDestinationItem,
  createGroupItem
} from "./recipient-items";
import { usePhoneBridges } from "./usePhoneBridges";
import { useRecipients } from "./useRecipients";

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
  const pendingDestination = startMutation.isPending
    ? startMutation.variables
    : null;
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
    if (!pendingDestination)
      startMutation.mutate(destination, { onSuccess: openThread });
  }

  function getEmptyDescription() {
    if (recipients.isOffline) return t("contacts.newChat.emptyOffline");
    return recipients.isPhoneNumber
      ? t("contacts.newChat.noPhoneNetwork")
      : t("contacts.newChat.emptyDescription");
  }

  const items = [
    ...(recipients.canCreateGroup
      ? [createGroupItem(() => navigation.navigate("NewGroup"))]
      : []),
    ...recipients.typedDestinations.map(destination =>
      createDestinationItem(destination, pendingDestination, () =>
        startChat(destination)
      )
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
        createContactItem(contact, pendingDestination, () =>
          setSelectedContact(contact)
        )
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
        <BannerSlot>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeNewChatError(
              startMutation.error,
              startMutation.variables.network
            )}
          />
        </BannerSlot>
      )}
      <PickerList
        items={items}
        searchQuery={chatsQuery}
        emptyDescription={getEmptyDescription()}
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
