import type { ReplyRoute, ThreadSummary } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../../app/hooks";
import { Screen, StackHeader, Text } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { createThemedStyles, radii, spacing } from "../../../theme";
import { ChatPicker } from "../../contacts/picker/ChatPicker";
import { DestinationSheet } from "../../thread/actions/DestinationSheet";
import { getThreadTitle } from "../../thread/thread-title";
import { createShowThreadAction } from "./show-thread";
import { useTemporaryFiles } from "./useTemporaryFiles";

/** On a tablet this screen covers both panes. */
const MAX_PICKER_WIDTH = 640;

/** Asks for the chat and network that another app's text or files go to. */
export function IncomingShareScreen({
  route,
  navigation
}: RootScreenProps<"IncomingShare">) {
  const { text, files } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useSession();
  const [recipient, setRecipient] = useState<ThreadSummary | null>(null);
  const hasFiles = files.length > 0;
  useTemporaryFiles(files);

  async function confirmDestination(destination: ReplyRoute) {
    if (hasFiles)
      return navigation.push("SendAttachments", {
        destination,
        files,
        isDocument: false,
        sharedText: text
      });
    await outbox.sendText(destination.roomId, text, { keepsDraft: true });
    navigation.dispatch(createShowThreadAction(destination.roomId));
  }

  return (
    <Screen>
      <StackHeader
        title={t("media.incoming.title")}
        onBack={() => navigation.goBack()}
      />
      <View style={styles.picker}>
        <ChatPicker onSelect={setRecipient} />
      </View>
      {recipient && (
        <DestinationSheet
          title={t("media.incoming.confirmTitle", {
            name: getThreadTitle(recipient)
          })}
          recipient={recipient}
          text={text}
          getConfirmLabel={network =>
            t(hasFiles ? "media.incoming.continue" : "media.incoming.send", {
              network
            })
          }
          onConfirm={confirmDestination}
          onClose={() => setRecipient(null)}
        >
          <View style={styles.preview}>
            <Text variant="snippet" numberOfLines={6}>
              {hasFiles ? files.map(file => file.fileName).join("\n") : text}
            </Text>
          </View>
        </DestinationSheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_PICKER_WIDTH,
    alignSelf: "center"
  },
  preview: {
    padding: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.controlBackground
  }
}));
