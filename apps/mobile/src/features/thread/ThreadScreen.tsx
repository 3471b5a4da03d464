import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSession } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  LoadErrorView,
  Screen,
  ScreenStateView,
  Separator,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { MovedChatBanner } from "../bridges/thread/MovedChatBanner";
import { ComposerPlaceholder } from "../composer/Composer";
import { useOpenThread } from "../notifications/useOpenThread";
import { ScheduledBanner } from "../scheduled/thread/ScheduledBanner";
import { ThreadEncryptionButton } from "../security/ThreadEncryptionButton";
import { ThreadSecurityBanner } from "../security/ThreadSecurityBanner";
import { useStopPlaybackOnBlur } from "../voice/useStopPlaybackOnBlur";
import { Conversation } from "./Conversation";
import { ThreadTitle } from "./ThreadTitle";
import { TimelineSkeleton } from "./TimelineSkeleton";
import { Wallpaper } from "./Wallpaper";

/** Nothing is cached between visits, because the unread marker and the input keep their first values. */
function useThread(threadId: string, routeKey: string) {
  const { threads } = useSession();
  const threadQuery = useQuery({
    queryKey: ["thread", threadId, "details"],
    queryFn: () => threads.getThread(threadId),
    gcTime: 0
  });
  // A merge or unmerge changes whose draft this is, so the composer starts again.
  const roomIds = threadQuery.data?.rooms.map(room => room.roomId).sort();
  const draftQuery = useQuery({
    queryKey: ["initialDraft", routeKey, threadId, roomIds],
    queryFn: () => threads.getDraft(threadId),
    enabled: roomIds !== undefined,
    gcTime: 0
  });
  return {
    thread: threadQuery.data,
    initialDraft: draftQuery.data,
    isLoadingError: threadQuery.isLoadingError || draftQuery.isLoadingError,
    retryLoad: () =>
      void Promise.all([threadQuery.refetch(), draftQuery.refetch()])
  };
}

export function ThreadScreen({ route, navigation }: RootScreenProps<"Thread">) {
  const { threadId, eventId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { thread, initialDraft, isLoadingError, retryLoad } = useThread(
    threadId,
    route.key
  );
  useOpenThread(threadId);
  useStopPlaybackOnBlur();
  const goBack = () => navigation.goBack();

  function renderContent() {
    if (thread === null) {
      return (
        <ScreenStateView
          icon="chatbubble-outline"
          title={t("thread.missing.title")}
          description={t("thread.missing.description")}
          action={{ label: t("thread.missing.action"), onPress: goBack }}
        />
      );
    }
    if (isLoadingError) {
      return (
        <LoadErrorView
          title={t("thread.error.title")}
          description={t("thread.error.description")}
          onRetry={retryLoad}
        />
      );
    }
    return (
      <>
        <ConnectionBanner offlineMessage={t("thread.offline")} />
        {thread && <ThreadSecurityBanner thread={thread} />}
        {thread && <MovedChatBanner roomId={thread.replyRoute.roomId} />}
        <ScheduledBanner threadId={threadId} />
        <Separator />
        <KeyboardAvoidingView
          key={threadId}
          behavior="padding"
          // The keyboard covers the bottom inset that the composer already leaves free.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.conversation}
        >
          <Wallpaper />
          {thread ? (
            <Conversation
              thread={thread}
              initialDraft={initialDraft}
              openedEventId={eventId}
              onShowLatest={() => navigation.setParams({ eventId: null })}
            />
          ) : (
            <>
              <TimelineSkeleton />
              <ComposerPlaceholder />
            </>
          )}
        </KeyboardAvoidingView>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader onBack={goBack}>
        {thread && <ThreadTitle thread={thread} />}
        {thread && <ThreadEncryptionButton thread={thread} />}
      </StackHeader>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 }
});
