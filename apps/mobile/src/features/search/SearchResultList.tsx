import type { SearchResult } from "@sheaf/core/search";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentTime } from "../../app/hooks";
import {
  SEARCH_LIST_PROPS,
  SectionHeading,
  Separator
} from "../../components/ui";
import type { RootStackParamList } from "../../navigation/routes";
import { avatarSizes, spacing } from "../../theme";
import { CompactRow } from "../../components/CompactRow";
import { formatThreadHandles } from "../contacts/thread-handles";
import { ThreadAvatar } from "../../components/ThreadAvatar";
import { getThreadTitle } from "../thread/thread-title";
import { SearchHitRow } from "./SearchHitRow";
import type { Search } from "./useSearch";

function ResultSeparator() {
  return <Separator inset={spacing.lg + avatarSizes.compact + spacing.md} />;
}

interface SearchResultListProps {
  search: Search;
  onOpenThread: (params: RootStackParamList["Thread"]) => void;
}

export function SearchResultList({
  search,
  onOpenThread
}: SearchResultListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const nowTs = useCurrentTime();
  const { people, results } = search;

  // A new function would render every row again with each keystroke.
  const renderItem = useCallback<ListRenderItem<SearchResult>>(
    ({ item }) => (
      <SearchHitRow
        result={item}
        nowTs={nowTs}
        onPress={() =>
          onOpenThread({
            threadId: item.message.roomId,
            eventId: item.message.eventId
          })
        }
      />
    ),
    [nowTs, onOpenThread]
  );

  const header = people.length > 0 && (
    <View>
      <SectionHeading title={t("search.people")} />
      {people.map(thread => (
        <CompactRow
          key={thread.id}
          leading={<ThreadAvatar thread={thread} size={avatarSizes.compact} />}
          title={getThreadTitle(thread)}
          subtitle={formatThreadHandles(thread)}
          networks={thread.networks}
          onPress={() => onOpenThread({ threadId: thread.id })}
        />
      ))}
      {results.length > 0 && <SectionHeading title={t("search.messages")} />}
    </View>
  );

  return (
    <FlashList
      testID="search-results"
      data={results}
      renderItem={renderItem}
      keyExtractor={({ message }) => message.key}
      ListHeaderComponent={header || null}
      ItemSeparatorComponent={ResultSeparator}
      {...SEARCH_LIST_PROPS}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      onEndReached={search.loadMoreResults}
      onEndReachedThreshold={1}
    />
  );
}
