import type { Message } from "@sheaf/core/messages";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ModalSheet, SheetOption, Text } from "../../../components/ui";

interface ReactionsSheetProps {
  message: Message;
  onSelect: (key: string) => void;
  onClose: () => void;
}

/** Who reacted with what. A row adds or removes the user's own reaction. */
export function ReactionsSheet({
  message,
  onSelect,
  onClose
}: ReactionsSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet visible title={t("thread.reactions.title")} onClose={onClose}>
      {message.reactions.length === 0 && (
        <Text color="textSecondary" align="center">
          {t("thread.reactions.none")}
        </Text>
      )}
      {message.reactions.map(({ key, isOwn, senderNames }) => (
        <SheetOption
          key={key}
          label={[
            ...(isOwn ? [t("thread.ownSenderName")] : []),
            ...senderNames
          ].join(", ")}
          description={t(
            isOwn ? "thread.reactions.remove" : "thread.reactions.add"
          )}
          leading={
            <Text numberOfLines={1} style={styles.key}>
              {key}
            </Text>
          }
          onPress={() => onSelect(key)}
        />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  key: { maxWidth: "40%", fontSize: 26, lineHeight: 34 }
});
