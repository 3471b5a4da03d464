import { groupByKey } from "@sheaf/core/runtime";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ListSkeleton,
  LoadErrorView,
  ScreenStateView,
  SectionHeading,
  Separator,
  Text
} from "../../../components/ui";
import { spacing } from "../../../theme";
import { ROW_TEXT_INSET } from "./ScheduleRow";

/** How often a list checks which items have become due. */
export const CLOCK_INTERVAL_MS = 5000;

const SKELETON_ROW_COUNT = 3;
const EMPTY_ICONS = {
  messages: "time-outline",
  reminders: "alarm-outline"
} as const;

export type ScheduleListName = keyof typeof EMPTY_ICONS;

interface ScheduleListProps<Item> {
  listName: ScheduleListName;
  query: Pick<UseQueryResult, "isPending" | "refetch">;
  /** In display order. Undefined until `query` has succeeded. */
  items: Item[] | undefined;
  /** Shown only above a list that has items. */
  banners: ReactNode;
  footer: string;
  getKey: (item: Item) => string;
  getSectionTitle: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

function RowSeparator() {
  return <Separator inset={ROW_TEXT_INSET} />;
}

/** A list in sections, with its loading, error and empty states. */
export function ScheduleList<Item>({
  listName,
  query,
  items,
  banners,
  footer,
  getKey,
  getSectionTitle,
  renderItem
}: ScheduleListProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  if (query.isPending) return <ListSkeleton rowCount={SKELETON_ROW_COUNT} />;
  if (!items) {
    return (
      <LoadErrorView
        title={t("scheduled.loadFailed")}
        onRetry={query.refetch}
      />
    );
  }
  if (items.length === 0) {
    return (
      <ScreenStateView
        icon={EMPTY_ICONS[listName]}
        title={t(`scheduled.${listName}.emptyTitle`)}
        description={t(`scheduled.${listName}.emptyDescription`)}
      />
    );
  }

  const sections = [...groupByKey(items, getSectionTitle)].map(
    ([key, data]) => ({ key, data })
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.key} />
      )}
      stickySectionHeadersEnabled={false}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={<>{banners}</>}
      ListFooterComponent={
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          style={styles.footer}
        >
          {footer}
        </Text>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.xxl } });
