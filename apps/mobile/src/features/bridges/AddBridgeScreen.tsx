import { BotIdError } from "@sheaf/core/bridge-management";
import { getServerName } from "@sheaf/core/matrix";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable, useSession } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  Button,
  PageContent,
  Screen,
  StackHeader,
  Text,
  TextField
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";

export function AddBridgeScreen({ navigation }: RootScreenProps<"AddBridge">) {
  const { t } = useTranslation();
  const { bridges, account } = useSession();
  const isReachable = useIsServerReachable();
  const [text, setText] = useState("");
  const addMutation = useMutation({
    mutationFn: () => bridges.addBridge(text)
  });
  const serverName = getServerName(account.userId);
  const canSubmit = isReachable && text.trim() !== "";
  const { error } = addMutation;
  const errorReason =
    error instanceof BotIdError ? error.reason : "requestFailed";

  function submitBotId() {
    if (!canSubmit || addMutation.isPending) return;
    addMutation.mutate(undefined, {
      onSuccess: botUserId => navigation.replace("Bridge", { botUserId })
    });
  }

  function changeText(nextText: string) {
    setText(nextText);
    addMutation.reset();
  }

  return (
    <Screen>
      <StackHeader
        title={t("bridges.add.title")}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner />
      <PageContent>
        <Text color="textSecondary">{t("bridges.add.description")}</Text>
        <TextField
          label={t("bridges.add.field")}
          icon="hardware-chip-outline"
          placeholder={t("bridges.add.placeholder", { serverName })}
          value={text}
          error={
            error
              ? t(`bridges.add.errors.${errorReason}`, { serverName })
              : undefined
          }
          readOnly={addMutation.isPending}
          inputMode="email"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={changeText}
          onSubmitEditing={submitBotId}
        />
        <Banner
          tone="warning"
          icon="shield-outline"
          message={t("bridges.add.warning")}
        />
        <Button
          label={t("bridges.add.submit")}
          busy={addMutation.isPending}
          disabled={!canSubmit}
          onPress={submitBotId}
        />
      </PageContent>
    </Screen>
  );
}
