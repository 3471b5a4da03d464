import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ListSkeleton,
  LoadErrorView,
  ScreenStateView,
  SEARCH_LIST_PROPS,
  SectionHeading,
  useAnnouncement
} from "../../../components/ui";
import {
  CompactRow,
  type CompactRowProps
} from "../../../components/CompactRow";

export type PickerItem =
  { key: string; row: CompactRowProps } | { key: string; heading: string };

interface PickerListProps {
  items: readonly PickerItem[];
  /** The search whose loading and error states are shown. */
  searchQuery: Pick<UseQueryResult, "status" | "refetch">;
  emptyDescription: string;
}

function renderItem({ item }: { item: PickerItem }) {
  return "row" in item ? (
    <CompactRow {...item.row} />
  ) : (
    <SectionHeading title={item.heading} />
  );
}

export function PickerList({
  items,
  searchQuery,
  emptyDescription
}: PickerListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isEmpty = searchQuery.status === "success" && items.length === 0;
  useAnnouncement(isEmpty ? t("contacts.picker.empty") : undefined);

  function renderContent() {
    if (searchQuery.status === "pending") return <ListSkeleton />;
    if (searchQuery.status === "error") {
      return (
        <LoadErrorView
          title={t("contacts.picker.error")}
          onRetry={searchQuery.refetch}
        />
      );
    }
    if (isEmpty)
      return (
        <ScreenStateView
          icon="search-outline"
          title={t("contacts.picker.empty")}
          description={emptyDescription}
        />
      );
    return (
      <FlashList
        testID="picker"
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => ("row" in item ? "row" : "heading")}
        {...SEARCH_LIST_PROPS}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      {renderContent()}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
