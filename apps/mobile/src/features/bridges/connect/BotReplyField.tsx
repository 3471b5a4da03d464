import type { LoginAttempt } from "@sheaf/core/bridge-management";
import { useTranslation } from "react-i18next";
import { IconButton, TextField } from "../../../components/ui";
import { iconSizes } from "../../../theme";
import { useLoginInput } from "./useLoginInput";

/** Sends any text to the bot, so that a step which the app does not recognize can be completed. */
export function BotReplyField({ attempt }: { attempt: LoginAttempt }) {
  const { t } = useTranslation();
  const input = useLoginInput(attempt, { clearsAfterSend: true });
  return (
    <TextField
      label={t("connect.log.reply")}
      icon="chatbubble-outline"
      value={input.text}
      error={input.sendError}
      readOnly={input.isSubmitting}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onChangeText={input.setText}
      onSubmitEditing={input.submitText}
      trailing={
        <IconButton
          icon="send"
          iconSize={iconSizes.row}
          color="linkText"
          label={t("connect.log.send")}
          disabled={!input.canSubmit || input.isSubmitting}
          onPress={input.submitText}
        />
      }
    />
  );
}
