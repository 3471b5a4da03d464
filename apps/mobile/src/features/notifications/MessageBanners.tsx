import type { Conversation } from "@sheaf/core/notifications";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { NotifierRoot, type NotifierProps } from "react-native-notifier";
import { useReducedMotion } from "react-native-reanimated";
import { useAppServices, useIsUnlocked } from "../../app/hooks";
import { durationsMs } from "../../theme";
import { describeConversation, MessageBanner } from "./MessageBanner";

const DURATION_MS = 4000;

/** Starts empty. The library's own initial view uses the deprecated `SafeAreaView`, and no prop replaces it. */
class BannerRoot extends NotifierRoot {
  constructor(props: NotifierProps) {
    super(props);
    this.state = { ...this.state, Component: () => null };
  }
}

/** Drops in the messages that arrive in other threads. */
export function MessageBanners() {
  const { banners, pendingLink } = useAppServices();
  const isUnlocked = useIsUnlocked();
  const isMotionReduced = useReducedMotion();
  const notifierRef = useRef<BannerRoot>(null);
  const [conversation, setConversation] = useState<Conversation | null>(null);

  useEffect(() => {
    if (isUnlocked) return banners.subscribe(setConversation);
  }, [banners, isUnlocked]);

  useEffect(() => {
    if (!conversation) return;
    const [{ roomId }] = conversation.messages;
    const openThread = () => {
      setConversation(null);
      pendingLink.setValue({ kind: "room", roomId });
    };
    AccessibilityInfo.announceForAccessibility(
      describeConversation(conversation)
    );
    notifierRef.current?.showNotification({
      Component: MessageBanner,
      componentProps: { conversation },
      onPress: openThread,
      hideOnPress: false,
      onHidden: () =>
        setConversation(current => (current === conversation ? null : current))
    });
  }, [conversation, pendingLink]);

  // One root per banner, because the library leaves a hidden banner within reach of screen readers.
  return (
    conversation && (
      <BannerRoot
        key={conversation.messages[0].key}
        ref={notifierRef}
        omitGlobalMethodsHookup
        duration={DURATION_MS}
        animationDuration={isMotionReduced ? 0 : durationsMs.fade}
      />
    )
  );
}
