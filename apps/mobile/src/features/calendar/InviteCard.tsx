import { hasEventEnded } from "@sheaf/core/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { pressedStyle } from "../../theme";
import { getBubbleColors } from "../thread/bubble-colors";
import { CardNote } from "../thread/cards";
import {
  LONG_PRESS_DELAY_MS,
  useMessageHandlers
} from "../thread/message-handlers";
import type { InviteProps } from "./invite-props";
import { InviteDetailsSheet } from "./InviteDetailsSheet";
import { InviteResponse } from "./InviteResponse";
import { InviteSummary } from "./InviteSummary";

export function InviteCard(props: InviteProps) {
  const { t } = useTranslation();
  const { openActions, openLink } = useMessageHandlers();
  const [showsDetails, setShowsDetails] = useState(false);
  const { message, invite, nowTs } = props;
  const bubbleColors = getBubbleColors(message.direction);
  const isOver = invite.isCancelled || hasEventEnded(invite, nowTs);

  return (
    <>
      <Pressable
        role="button"
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={() => setShowsDetails(true)}
        onLongPress={() => openActions(message)}
        style={({ pressed }) => pressed && pressedStyle}
      >
        <InviteSummary
          invite={invite}
          nowTs={nowTs}
          bubbleColors={bubbleColors}
          isAbridged
        />
        {isOver ? (
          <CardNote
            icon={invite.isCancelled ? "ban-outline" : "checkmark-done"}
            text={t(
              invite.isCancelled ? "calendar.cancelled" : "calendar.ended"
            )}
            bubbleColors={bubbleColors}
            emphasisColor={bubbleColors.secondary}
          />
        ) : (
          <CardNote
            icon="calendar-outline"
            text={t("calendar.details.show")}
            bubbleColors={bubbleColors}
            emphasisColor={bubbleColors.link}
          />
        )}
      </Pressable>
      {!isOver && message.direction !== "outbound" && (
        <InviteResponse {...props} />
      )}
      {showsDetails && (
        <InviteDetailsSheet
          {...props}
          onOpenLink={openLink}
          onClose={() => setShowsDetails(false)}
        />
      )}
    </>
  );
}
