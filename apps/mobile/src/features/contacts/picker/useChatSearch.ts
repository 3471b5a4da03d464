import type { ChatQuery } from "@sheaf/core/contacts";
import type { ThreadKind } from "@sheaf/core/threads";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useSession } from "../../../app/hooks";

/** New messages do not reorder the results, so that no row moves under the user's finger. */
export function useChatSearch(kind?: ThreadKind) {
  const { contacts } = useSession();
  const [query, setQuery] = useState<ChatQuery>({
    text: "",
    network: null,
    kind
  });
  const chatsQuery = useQuery({
    queryKey: ["contacts", "chats", query],
    queryFn: () => contacts.searchChats(query),
    placeholderData: keepPreviousData,
    gcTime: 0
  });
  const networks = useChatNetworks();
  return { query, setQuery, networks, chatsQuery };
}

/** The networks that have a chat, the most used first. */
export function useChatNetworks() {
  const { contacts } = useSession();
  const { data: networks = [] } = useQuery({
    queryKey: ["contacts", "networks"],
    queryFn: () => contacts.listChatNetworks()
  });
  return networks;
}
