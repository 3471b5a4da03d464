import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import {
  Button,
  PageContent,
  Screen,
  StackHeader,
  Text,
  TextField
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";

const MAX_NICKNAME_LENGTH = 100;

export function NicknameScreen({
  route,
  navigation
}: RootScreenProps<"Nickname">) {
  const { threadId, nickname } = route.params;
  const { t } = useTranslation();
  const { contacts } = useSession();
  const [text, setText] = useState(nickname ?? "");
  const saveMutation = useMutation({
    mutationFn: () => contacts.setNickname(threadId, text)
  });
  const goBack = () => navigation.goBack();
  const saveNickname = () =>
    saveMutation.mutate(undefined, { onSuccess: goBack });
  return (
    <Screen>
      <StackHeader title={t("contacts.nickname.title")} onBack={goBack} />
      <PageContent>
        <TextField
          autoFocus
          label={t("contacts.nickname.label")}
          icon="person-outline"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_NICKNAME_LENGTH}
          value={text}
          error={saveMutation.isError ? t("contacts.saveFailed") : undefined}
          onChangeText={setText}
          onSubmitEditing={saveNickname}
        />
        <Text variant="footnote" color="textSecondary">
          {t("contacts.nickname.hint")}
        </Text>
        <Button
          label={t("contacts.save")}
          busy={saveMutation.isPending}
          onPress={saveNickname}
        />
      </PageContent>
    </Screen>
  );
}
