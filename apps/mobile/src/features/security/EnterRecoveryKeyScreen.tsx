import { formatRecoveryInput } from "@sheaf/core/crypto";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable, usePlatform, useSession } from "../../app/hooks";
import { OnboardingLayout } from "../../components/onboarding";
import { Button, TextField } from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { describeSecurityError } from "./security-errors";
import { useRecoveryOptions } from "./security-queries";
import { UnreachableBanner } from "./UnreachableBanner";

export function EnterRecoveryKeyScreen({
  navigation
}: RootScreenProps<"EnterRecoveryKey">) {
  const { t } = useTranslation();
  const { clipboard, triggerHaptic } = usePlatform();
  const { recovery } = useSession().security;
  const isReachable = useIsServerReachable();
  const hasPassphrase = useRecoveryOptions().data?.hasPassphrase;
  const [input, setInput] = useState("");
  const recoverMutation = useMutation({
    mutationFn: (text: string) => recovery.recoverWithKey(text)
  });
  const pasteMutation = useMutation({
    mutationFn: () => clipboard.readText(),
    onSuccess: editInput
  });

  const canSubmit = isReachable && input.trim() !== "";

  function editInput(text: string) {
    setInput(formatRecoveryInput(text));
    recoverMutation.reset();
  }

  function submitInput() {
    if (!canSubmit) return;
    recoverMutation.mutate(input, {
      onSuccess() {
        triggerHaptic("success");
        navigation.goBack();
      }
    });
  }

  return (
    <OnboardingLayout
      title={t("security.enterKey.title")}
      description={t(
        hasPassphrase
          ? "security.enterKey.descriptionWithPassphrase"
          : "security.enterKey.description"
      )}
      footer={
        <Button
          label={t("common.back")}
          variant="text"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <UnreachableBanner />
      <TextField
        label={t(
          hasPassphrase
            ? "security.enterKey.fieldWithPassphrase"
            : "security.enterKey.field"
        )}
        icon="key-outline"
        value={input}
        placeholder={t("security.enterKey.placeholder")}
        error={describeSecurityError(recoverMutation.error)}
        readOnly={recoverMutation.isPending}
        multiline
        monospace
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={editInput}
        onSubmitEditing={submitInput}
      />
      <Button
        label={t("security.enterKey.paste")}
        icon="clipboard-outline"
        variant="secondary"
        compact
        disabled={recoverMutation.isPending}
        onPress={() => pasteMutation.mutate()}
      />
      <Button
        label={t("security.enterKey.submit")}
        busy={recoverMutation.isPending}
        disabled={!canSubmit}
        onPress={submitInput}
      />
    </OnboardingLayout>
  );
}
