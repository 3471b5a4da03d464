import { useRef, useState, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button, IconButton, TextField } from "../../components/ui";
import { iconSizes } from "../../theme";

interface PasswordFormProps {
  initialUsername: string;
  /** Shown under the password. */
  error: string | undefined;
  busy: boolean;
  disabled: boolean;
  onEdit: () => void;
  onSubmit: (username: string, password: string) => void;
}

export function PasswordForm({
  initialUsername,
  error,
  busy,
  disabled,
  onEdit,
  onSubmit
}: PasswordFormProps) {
  const { t } = useTranslation();
  const [credentials, setCredentials] = useState({
    username: initialUsername,
    password: ""
  });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { username, password } = credentials;
  const canSubmit = !disabled && username.trim() !== "" && password !== "";

  function editCredentials(change: Partial<typeof credentials>) {
    setCredentials(current => ({ ...current, ...change }));
    onEdit();
  }

  function submitCredentials() {
    if (canSubmit && !busy) onSubmit(username, password);
  }

  return (
    <>
      <TextField
        label={t("auth.signIn.username")}
        icon="person-outline"
        value={username}
        readOnly={busy}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={text => editCredentials({ username: text })}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t("auth.signIn.password")}
        icon="lock-closed-outline"
        value={password}
        error={error}
        readOnly={busy}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={text => editCredentials({ password: text })}
        onSubmitEditing={submitCredentials}
        trailing={
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            iconSize={iconSizes.row}
            label={t(
              isPasswordVisible
                ? "auth.signIn.hidePassword"
                : "auth.signIn.showPassword"
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        label={t("auth.signIn.submit")}
        busy={busy}
        disabled={!canSubmit}
        onPress={submitCredentials}
      />
    </>
  );
}
