import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListPaneConnectionBanner } from "../../components/ConnectionBanner";
import {
  ListSkeleton,
  Screen,
  ScreenStateView,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { InboxErrorBanner, InboxErrorView } from "./InboxError";
import { ThreadList } from "./ThreadList";
import { useInbox } from "./useInbox";

export function ArchivedScreen({ navigation }: RootScreenProps<"Archived">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inbox = useInbox({ kind: "archived" });

  function renderContent() {
    if (inbox.threads.length > 0) {
      return (
        <ThreadList
          data={inbox.threads}
          onEndReached={inbox.loadMoreThreads}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      );
    }
    if (inbox.isError) return <InboxErrorView inbox={inbox} />;
    if (inbox.isPending) return <ListSkeleton />;
    return (
      <ScreenStateView
        icon="archive-outline"
        title={t("inbox.archived.empty.title")}
        description={t("inbox.archived.empty.description")}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t("inbox.archived.title")}
        onBack={() => navigation.goBack()}
      />
      <ListPaneConnectionBanner />
      <InboxErrorBanner inbox={inbox} />
      {renderContent()}
    </Screen>
  );
}
