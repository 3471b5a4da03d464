import type { Thread } from "@sheaf/core/threads";
import { useMemo, useRef, useState } from "react";
import { usePlatform } from "../../app/hooks";
import { Composer, ComposerPlaceholder } from "../composer/Composer";
import type { ComposerTarget } from "../composer/destination";
import { useScreenRecorder } from "../voice/recorder/useVoiceRecorder";
import { MessageSheets, type MessageSheet } from "./actions/MessageSheets";
import { useLinkOpener } from "./actions/useLinkOpener";
import {
  MessageHandlersContext,
  type MessageHandlers
} from "./message-handlers";
import { Timeline, type TimelineHandle } from "./Timeline";

interface ConversationProps {
  thread: Thread;
  /** Undefined while it loads, as it does again after a merge or unmerge. */
  initialDraft: string | undefined;
  openedEventId?: string | null;
  onShowLatest: () => void;
}

/** The timeline and the composer, and the state that connects them. */
export function Conversation({
  thread,
  initialDraft,
  openedEventId,
  onShowLatest
}: ConversationProps) {
  const platform = usePlatform();
  const voiceRecorder = useScreenRecorder();
  const timelineRef = useRef<TimelineHandle>(null);
  const { openLink, linkSheet } = useLinkOpener();
  const [sheet, setSheet] = useState<MessageSheet | null>(null);
  const [target, setTarget] = useState<ComposerTarget | null>(null);

  // After an unmerge, the target's room may belong to another person's thread.
  const targetRoomId = target?.message.roomId;
  if (target && !thread.rooms.some(room => room.roomId === targetRoomId))
    setTarget(null);

  const handlers = useMemo<MessageHandlers>(
    () => ({
      openActions(message) {
        platform.triggerHaptic("heavy");
        setSheet({ type: "actions", message });
      },
      openReactions: message => setSheet({ type: "reactions", message }),
      openLink,
      startReply(message) {
        platform.triggerHaptic("heavy");
        setTarget({ action: "reply", message });
      },
      jumpToMessage: eventId => timelineRef.current?.jumpToMessage(eventId)
    }),
    [platform, openLink]
  );

  return (
    <MessageHandlersContext value={handlers}>
      <Timeline
        key={openedEventId}
        ref={timelineRef}
        thread={thread}
        openedEventId={openedEventId}
        onShowLatest={onShowLatest}
      />
      {initialDraft === undefined ? (
        <ComposerPlaceholder />
      ) : (
        <Composer
          thread={thread}
          initialDraft={initialDraft}
          voiceRecorder={voiceRecorder}
          target={target}
          onTargetChange={setTarget}
          onMessageQueued={() => timelineRef.current?.scrollToLatest()}
        />
      )}
      <MessageSheets
        thread={thread}
        sheet={sheet}
        onSheetChange={setSheet}
        onCompose={setTarget}
      />
      {linkSheet}
    </MessageHandlersContext>
  );
}
