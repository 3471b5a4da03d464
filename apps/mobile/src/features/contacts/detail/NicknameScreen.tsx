import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { Screen, StackHeader } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { FieldEditor } from "../FieldEditor";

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
  return (
    <Screen>
      <StackHeader
        title={t("contacts.nickname.title")}
        onBack={() => navigation.goBack()}
      />
      <FieldEditor
        label={t("contacts.nickname.label")}
        hint={t("contacts.nickname.hint")}
        icon="person-outline"
        autoCapitalize="words"
        maxLength={MAX_NICKNAME_LENGTH}
        value={text}
        savedValue={nickname ?? ""}
        saveStatus={saveMutation.status}
        error={saveMutation.isError ? t("contacts.saveFailed") : undefined}
        onChangeText={setText}
        onSave={() => saveMutation.mutate()}
      />
    </Screen>
  );
}
