import type { ThreadKind, ThreadSummary } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { avatarSizes } from "../../../theme";
import { getThreadTitle } from "../../thread/thread-title";
import { formatThreadHandles } from "../thread-handles";
import { ThreadAvatar } from "../../../components/ThreadAvatar";
import { PickerFilters } from "./PickerFilters";
import { PickerList, type PickerItem } from "./PickerList";
import { useChatSearch } from "./useChatSearch";

export function createChatItem(
  thread: ThreadSummary,
  onPress: () => void
): PickerItem {
  return {
    key: thread.id,
    row: {
      leading: <ThreadAvatar thread={thread} size={avatarSizes.compact} />,
      title: getThreadTitle(thread),
      subtitle: formatThreadHandles(thread),
      networks: thread.networks,
      onPress
    }
  };
}

interface ChatPickerProps {
  /** Defaults to direct chats and groups. */
  kind?: ThreadKind;
  excludedThreadId?: string;
  onSelect: (thread: ThreadSummary) => void;
}

/** Fills the screen below a header with a searchable list of the user's chats. */
export function ChatPicker({
  kind,
  excludedThreadId,
  onSelect
}: ChatPickerProps) {
  const { t } = useTranslation();
  const { query, setQuery, networks, chatsQuery } = useChatSearch(kind);
  const items = (chatsQuery.data ?? [])
    .filter(thread =>
      thread.rooms.every(room => room.roomId !== excludedThreadId)
    )
    .map(thread => createChatItem(thread, () => onSelect(thread)));
  return (
    <>
      <PickerFilters
        placeholder={t("contacts.picker.placeholder")}
        networks={networks}
        query={query}
        onChangeQuery={setQuery}
      />
      <PickerList
        items={items}
        searchQuery={chatsQuery}
        emptyDescription={t("contacts.picker.emptyDescription")}
      />
    </>
  );
}
