import {
  isSecretField,
  SKIP_INPUT,
  type InputStep,
  type LoginAttempt,
  type LoginField
} from "@sheaf/core/bridge-management";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../../../app/hooks";
import {
  Button,
  Chip,
  IconButton,
  Text,
  TextField
} from "../../../components/ui";
import { i18n } from "../../../i18n";
import { iconSizes, spacing } from "../../../theme";
import { formatBotText } from "./bot-text";
import { ScanButton } from "./ScanButton";
import { SecretNotice } from "./SecretNotice";
import { useLoginInput } from "./useLoginInput";

const PROPS_BY_FIELD_TYPE = {
  phone: { icon: "call-outline", inputMode: "tel", autoComplete: "tel" },
  email: { icon: "mail-outline", inputMode: "email", autoComplete: "email" },
  url: { icon: "globe-outline", inputMode: "url" },
  username: { icon: "person-outline", autoComplete: "username" },
  code: {
    icon: "keypad-outline",
    autoComplete: "one-time-code",
    monospace: true
  },
  password: { icon: "lock-closed-outline", autoComplete: "current-password" },
  cookies: {
    icon: "code-slash",
    multiline: true,
    numberOfLines: 6,
    monospace: true
  },
  text: { icon: "create-outline" }
} as const;

function getFieldHint({ type, description, loginUrl }: LoginField) {
  if (loginUrl) return i18n.t("connect.input.cookiesHint", { url: loginUrl });
  return (
    description ?? (type === "phone" ? i18n.t("connect.input.phoneHint") : null)
  );
}

export function LoginInputForm({
  attempt,
  step
}: {
  attempt: LoginAttempt;
  step: InputStep;
}) {
  const { t } = useTranslation();
  const { type, name, options, isOptional } = step.field;
  const input = useLoginInput(attempt, { clearsAfterSend: false });
  const [isRevealed, setIsRevealed] = useState(false);
  const hint = getFieldHint(step.field);
  const botError =
    step.error && !input.isSubmitting ? formatBotText(step.error) : undefined;

  return (
    <>
      <View style={styles.field}>
        <TextField
          {...PROPS_BY_FIELD_TYPE[type]}
          label={name}
          value={input.text}
          error={input.sendError ?? botError}
          secureTextEntry={type === "password" && !isRevealed}
          readOnly={input.isSubmitting}
          autoFocus={options.length === 0 && type !== "cookies"}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={input.setText}
          onSubmitEditing={input.submitText}
          trailing={
            <>
              {type === "code" && <ScanButton onCodeScanned={input.setText} />}
              {type === "cookies" && <PasteButton onPaste={input.setText} />}
              {type === "password" && (
                <IconButton
                  icon={isRevealed ? "eye-off-outline" : "eye-outline"}
                  iconSize={iconSizes.row}
                  label={t(
                    isRevealed ? "connect.input.hide" : "connect.input.show",
                    { name }
                  )}
                  onPress={() => setIsRevealed(!isRevealed)}
                />
              )}
            </>
          }
        />
        {hint !== null && (
          <Text selectable variant="footnote" color="textSecondary">
            {formatBotText(hint)}
          </Text>
        )}
      </View>
      {options.length > 0 && (
        <View style={styles.options}>
          {options.map(option => (
            <Chip
              key={option}
              label={option}
              selected={option === input.text}
              onPress={() => input.setText(option)}
            />
          ))}
        </View>
      )}
      {isSecretField(type) && options.length === 0 && (
        <SecretNotice attempt={attempt} />
      )}
      <Button
        label={t("connect.input.submit")}
        busy={input.isSubmitting}
        disabled={!input.canSubmit}
        onPress={input.submitText}
      />
      {isOptional && (
        <Button
          label={t("connect.input.skip")}
          variant="secondary"
          disabled={input.isSubmitting}
          onPress={() => input.submitValue(SKIP_INPUT)}
        />
      )}
    </>
  );
}

function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const pasteMutation = useMutation({
    mutationFn: async () => onPaste(await clipboard.readText())
  });
  return (
    <IconButton
      icon="clipboard-outline"
      iconSize={iconSizes.row}
      label={t("connect.input.paste")}
      onPress={() => pasteMutation.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md }
});
