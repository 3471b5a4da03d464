import { CALENDAR_MIME_TYPE } from "@sheaf/core/calendar";
import { parseRichText, type Link } from "@sheaf/core/rich-text";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform, useSession } from "../../app/hooks";
import { Banner, Button, ModalSheet, Text } from "../../components/ui";
import { spacing } from "../../theme";
import { CARD_COLORS } from "../thread/bubble-colors";
import { getInviteTitle } from "./invite-labels";
import type { InviteProps } from "./invite-props";
import { InviteSummary } from "./InviteSummary";

interface InviteDetailsSheetProps extends InviteProps {
  onOpenLink: (link: Link) => void;
  onClose: () => void;
}

export function InviteDetailsSheet({
  message,
  invite,
  nowTs,
  onOpenLink,
  onClose
}: InviteDetailsSheetProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { calendar } = useSession();
  const descriptionBlocks = parseRichText({
    body: invite.description,
    content: {}
  });
  // Some calendar apps register to view an .ics file but are missing from the share sheet.
  const exportMutation = useMutation({
    mutationFn: async (method: "openFile" | "shareFile") =>
      sharing[method]({
        uri: await calendar.exportInvite(message.eventId),
        mimeType: CALENDAR_MIME_TYPE,
        fileName: getInviteTitle(invite)
      })
  });

  function openLink(link: Link) {
    onClose();
    onOpenLink(link);
  }

  return (
    <ModalSheet visible title={t("calendar.details.title")} onClose={onClose}>
      <View style={styles.content}>
        <InviteSummary
          invite={invite}
          nowTs={nowTs}
          bubbleColors={CARD_COLORS}
        />
        {invite.description !== "" &&
          descriptionBlocks.map(({ spans }, blockIndex) => (
            <Text key={blockIndex} selectable>
              {spans.map(({ text, link }, spanIndex) =>
                link ? (
                  <Text
                    key={spanIndex}
                    role="link"
                    color="linkText"
                    onPress={() => openLink(link)}
                    style={styles.link}
                  >
                    {text}
                  </Text>
                ) : (
                  text
                )
              )}
            </Text>
          ))}
        {exportMutation.isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t("calendar.details.exportFailed")}
          />
        )}
        <Button
          label={t(
            invite.isCancelled
              ? "calendar.details.openInCalendar"
              : "calendar.details.addToCalendar"
          )}
          icon="calendar-outline"
          onPress={() => exportMutation.mutate("openFile")}
        />
        <Button
          label={t("calendar.details.share")}
          icon="share-outline"
          variant="secondary"
          onPress={() => exportMutation.mutate("shareFile")}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  link: { textDecorationLine: "underline" }
});
