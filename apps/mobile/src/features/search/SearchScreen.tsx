import { CommonActions, type NavigationState } from "@react-navigation/native";
import type { SearchFilter } from "@sheaf/core/search";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ListPaneConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  BannerSlot,
  IconButton,
  LoadErrorView,
  Screen,
  ScreenStateView,
  SearchField,
  useAnnouncement
} from "../../components/ui";
import type {
  RootScreenProps,
  RootStackParamList
} from "../../navigation/routes";
import { spacing } from "../../theme";
import { IndexingStrip } from "./IndexingStrip";
import { SearchFilters } from "./SearchFilters";
import { SearchResultList } from "./SearchResultList";
import { useSearch } from "./useSearch";

const NO_FILTER: SearchFilter = { network: null, threadId: null };

function closeThreadScreens(state: NavigationState) {
  const routes = state.routes.filter(
    ({ name }) => name !== "Thread" && name !== "Contact"
  );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function SearchScreen({ route, navigation }: RootScreenProps<"Search">) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [filter, setFilter] = useState<SearchFilter>({
    ...NO_FILTER,
    ...route.params
  });
  const search = useSearch({ ...filter, text });
  const shownText = search.shownQuery?.text ?? "";
  const hasResults = search.people.length > 0 || search.results.length > 0;
  const emptyTitle = t("search.empty.title", { text: shownText });
  const isSettled = shownText !== "" && !search.isLoading;
  useAnnouncement(isSettled && !hasResults ? emptyTitle : undefined);

  const openThread = useCallback(
    (params: RootStackParamList["Thread"]) => {
      Keyboard.dismiss();
      // A second screen of the same thread would have a second copy of its draft.
      if (route.params) navigation.dispatch(closeThreadScreens);
      navigation.navigate("Thread", params);
    },
    [navigation, route.params]
  );

  function renderContent() {
    if (search.isError) {
      return (
        <LoadErrorView
          title={t("search.error.title")}
          description={t("search.error.description")}
          onRetry={search.retrySearch}
        />
      );
    }
    if (shownText === "") {
      return (
        <ScreenStateView
          icon="search-outline"
          title={t("search.start.title")}
          description={t("search.start.description")}
        />
      );
    }
    if (hasResults) {
      // The key scrolls a new query's results to the top.
      return (
        <SearchResultList
          key={JSON.stringify(search.shownQuery)}
          search={search}
          onOpenThread={openThread}
        />
      );
    }
    const isFiltered = filter.network !== null || filter.threadId !== null;
    const clearFilterAction = {
      label: t("search.empty.action"),
      onPress: () => setFilter(NO_FILTER)
    };
    return (
      <ScreenStateView
        icon="search-outline"
        title={emptyTitle}
        description={t(
          isFiltered
            ? "search.empty.filteredDescription"
            : "search.empty.description"
        )}
        action={isFiltered ? clearFilterAction : undefined}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.fill}>
          <SearchField
            autoFocus
            busy={search.isLoading}
            placeholder={t(
              filter.threadId
                ? "search.threadPlaceholder"
                : "search.placeholder"
            )}
            value={text}
            onChangeText={setText}
          />
        </View>
        <IconButton
          icon="close"
          variant="tinted"
          color="textPrimary"
          label={t("search.close")}
          onPress={() => navigation.goBack()}
        />
      </View>
      <SearchFilters filter={filter} onChange={setFilter} />
      <ListPaneConnectionBanner />
      <IndexingStrip />
      {search.hasEmbedderFailed && (
        <BannerSlot>
          <Banner
            tone="warning"
            icon="warning-outline"
            message={t("search.keywordOnly")}
            action={{ label: t("common.retry"), onPress: search.retrySearch }}
          />
        </BannerSlot>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xsPlus
  },
  fill: { flex: 1 }
});
