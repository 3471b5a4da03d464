import type {
  AttachmentMessage,
  SharedMediaCategory
} from "@sheaf/core/attachments";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentTime } from "../../../app/hooks";
import {
  ListSkeleton,
  LoadErrorView,
  ScreenStateView,
  Text
} from "../../../components/ui";
import { formatRowTime } from "../../../i18n";
import { spacing, useWindowLayout } from "../../../theme";
import { FileCard } from "../bubbles/FileCard";
import { GridSkeleton, MediaTile } from "./MediaTile";
import { useSharedMedia } from "./useSharedMedia";

const MIN_COLUMN_COUNT = 3;
const PREFERRED_TILE_WIDTH = 160;

function SharedFileItem({ message }: { message: AttachmentMessage }) {
  const nowTs = useCurrentTime();
  return (
    <View style={styles.fileRow}>
      <View style={styles.file}>
        <FileCard message={message} />
      </View>
      <Text variant="footnote" color="textTertiary">
        {formatRowTime(message.ts, nowTs)}
      </Text>
    </View>
  );
}

interface SharedMediaListProps {
  threadId: string;
  category: SharedMediaCategory;
}

export function SharedMediaList({ threadId, category }: SharedMediaListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { detailWidth } = useWindowLayout();
  const {
    data: messages,
    isLoadingError,
    refetch,
    fetchNextPage
  } = useSharedMedia(threadId, category);
  const isGrid = category === "media";
  const columnCount = isGrid
    ? Math.max(MIN_COLUMN_COUNT, Math.round(detailWidth / PREFERRED_TILE_WIDTH))
    : 1;

  if (isLoadingError) {
    return <LoadErrorView title={t("media.shared.error")} onRetry={refetch} />;
  }
  if (!messages)
    return isGrid ? (
      <GridSkeleton columnCount={columnCount} />
    ) : (
      <ListSkeleton />
    );
  if (messages.length === 0) {
    return (
      <ScreenStateView
        icon={isGrid ? "images-outline" : "document-outline"}
        title={t(`media.shared.${category}.emptyTitle`)}
        description={t("media.shared.emptyDescription")}
      />
    );
  }

  const Item = isGrid ? MediaTile : SharedFileItem;
  return (
    <FlashList
      data={messages}
      numColumns={columnCount}
      keyExtractor={message => message.key}
      // The key keeps a picture or download from passing to the next message of a recycled cell.
      renderItem={({ item }) => <Item key={item.key} message={item} />}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={{
        paddingHorizontal: spacing.mdPlus,
        paddingBottom: insets.bottom
      }}
    />
  );
}

const styles = StyleSheet.create({
  fileRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm
  },
  file: { flex: 1 }
});
