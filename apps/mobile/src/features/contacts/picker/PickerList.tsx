import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListSkeleton, ScreenStateView, Text } from "../../../components/ui";
import { spacing } from "../../../theme";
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

/** By default the list follows its first visible row, which hides a result that appears above it. */
const CONTENT_POSITION = { disabled: true };

function renderItem({ item }: { item: PickerItem }) {
  if ("row" in item) return <CompactRow {...item.row} />;
  return (
    <Text
      role="heading"
      variant="caption"
      color="textSecondary"
      style={styles.heading}
    >
      {item.heading}
    </Text>
  );
}

export function PickerList({
  items,
  searchQuery,
  emptyDescription
}: PickerListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function renderContent() {
    if (searchQuery.status === "pending") return <ListSkeleton />;
    if (searchQuery.status === "error") {
      return (
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={t("contacts.picker.error")}
          action={{
            label: t("common.retry"),
            onPress: () => void searchQuery.refetch()
          }}
        />
      );
    }
    if (items.length === 0)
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
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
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

const styles = StyleSheet.create({
  container: { flex: 1 },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs
  }
});
