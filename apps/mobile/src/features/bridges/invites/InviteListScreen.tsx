import { useNavigation } from "@react-navigation/native";
import type { Invite, InviteOverview } from "@sheaf/core/invites";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import {
  ListSkeleton,
  LoadErrorView,
  Screen,
  ScreenStateView,
  StackHeader,
  TOP_ANCHORED_LIST_PROPS
} from "../../../components/ui";
import { MAX_CONTENT_WIDTH, spacing } from "../../../theme";
import { useInvites } from "./useInvites";

interface InviteListScreenProps<Item> {
  listName: "requests" | "joining";
  selectItems: (overview: InviteOverview) => Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
}

/** A list of invites with its loading, error and empty states. */
export function InviteListScreen<Item extends Invite>({
  listName,
  selectItems,
  renderItem,
  header
}: InviteListScreenProps<Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const query = useInvites();

  function renderContent() {
    if (query.isPending) return <ListSkeleton />;
    if (!query.data) {
      return (
        <LoadErrorView
          title={t("invites.loadFailed")}
          onRetry={query.refetch}
        />
      );
    }
    const items = selectItems(query.data);
    if (items.length === 0) {
      return (
        <ScreenStateView
          icon="checkmark-done"
          title={t(`invites.${listName}.emptyTitle`)}
          description={t(`invites.${listName}.emptyDescription`)}
        />
      );
    }
    return (
      <View style={styles.list}>
        <FlashList
          {...TOP_ANCHORED_LIST_PROPS}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          keyExtractor={item => item.roomId}
          ListHeaderComponent={header}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t(`invites.${listName}.title`)}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    alignSelf: "center"
  }
});
