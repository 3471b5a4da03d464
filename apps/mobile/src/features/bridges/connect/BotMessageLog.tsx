import type { BotMessage } from "@sheaf/core/bridge-management";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile, SettingsGroup, Text } from "../../../components/ui";
import { createThemedStyles, radii, spacing } from "../../../theme";
import { DetailRow } from "../DetailRow";
import { formatBotText } from "./bot-text";

interface BotMessageLogProps {
  messages: BotMessage[];
  /** Shown below the messages. */
  children: ReactNode;
}

/** Everything that the bot has said, collapsed at first. */
export function BotMessageLog({ messages, children }: BotMessageLogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  function getMessageText({ kind, body }: BotMessage) {
    if (kind === "text") return formatBotText(body);
    return t(kind === "qrCode" ? "connect.qrCode" : "connect.botImage");
  }

  return (
    <SettingsGroup>
      <DetailRow
        leading={<IconTile icon="terminal-outline" tint="purple" />}
        title={t("connect.log.title")}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.log}>
          {messages.length === 0 && (
            <Text variant="footnote" color="textSecondary">
              {t("connect.log.empty")}
            </Text>
          )}
          {messages.map(message => (
            <View key={message.eventId} style={styles.message}>
              <Text selectable variant="footnote">
                {getMessageText(message)}
              </Text>
            </View>
          ))}
          {children}
        </View>
      )}
    </SettingsGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  log: { gap: spacing.sm, padding: spacing.md },
  message: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xsPlus,
    borderRadius: radii.bubble,
    backgroundColor: colors.controlBackground
  }
}));
