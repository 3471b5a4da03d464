import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession, useSyncStatus } from "../../../app/hooks";
import { ConnectionBanner } from "../../../components/ConnectionBanner";
import {
  Avatar,
  Banner,
  Button,
  IconButton,
  PageContent,
  Screen,
  SettingsGroup,
  StackHeader,
  Text,
  TextField
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { avatarSizes } from "../../../theme";
import { CompactRow } from "../../../components/CompactRow";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { describeNewChatError } from "./new-chat-errors";
import { useInvitees } from "./useInvitees";

const MAX_NAME_LENGTH = 100;

export function NewGroupScreen({ navigation }: RootScreenProps<"NewGroup">) {
  const { t } = useTranslation();
  const { newChats } = useSession();
  const isOffline = useSyncStatus().phase === "offline";
  const [name, setName] = useState("");
  const { invitees, ...inviteeField } = useInvitees();
  const hasTypedInvitee = inviteeField.text.trim() !== "";
  const createMutation = useMutation({
    mutationFn: () =>
      newChats.createMatrixGroup(
        name,
        invitees.map(invitee => invitee.userId)
      )
  });

  function createGroup() {
    // A typed ID is added first, so that the user sees whom it names.
    if (hasTypedInvitee) return inviteeField.addTypedInvitee();
    createMutation.mutate(undefined, {
      onSuccess: threadId => {
        navigation.popToTop();
        navigation.navigate("Thread", { threadId });
      }
    });
  }

  return (
    <Screen>
      <StackHeader
        title={t("contacts.newGroup.title")}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner offlineMessage={t("contacts.newGroup.offline")} />
      <PageContent>
        <TextField
          autoFocus
          label={t("contacts.newGroup.name")}
          icon="people-outline"
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
        />
        <TextField
          label={t("contacts.newGroup.invitee")}
          icon="person-add-outline"
          placeholder={t("contacts.newGroup.inviteePlaceholder", {
            serverName: inviteeField.serverName
          })}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          value={inviteeField.text}
          error={inviteeField.error}
          onChangeText={inviteeField.changeText}
          onSubmitEditing={inviteeField.addTypedInvitee}
          trailing={
            <Button
              compact
              variant="text"
              label={t("contacts.newGroup.add")}
              busy={inviteeField.isAdding}
              disabled={!hasTypedInvitee}
              onPress={inviteeField.addTypedInvitee}
            />
          }
        />
        {invitees.length > 0 && (
          <SettingsGroup>
            {invitees.map(invitee => (
              <CompactRow
                key={invitee.userId}
                leading={
                  <Avatar
                    name={invitee.name}
                    colorKey={invitee.userId}
                    mxcUrl={invitee.avatarUrl}
                    size={avatarSizes.compact}
                  />
                }
                title={invitee.name}
                subtitle={invitee.userId}
                trailing={
                  <IconButton
                    icon="close"
                    label={t("contacts.newGroup.remove", {
                      name: invitee.name
                    })}
                    onPress={() => inviteeField.removeInvitee(invitee.userId)}
                  />
                }
              />
            ))}
          </SettingsGroup>
        )}
        {createMutation.isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeNewChatError(createMutation.error, "matrix")}
          />
        )}
        <Button
          label={t("contacts.newGroup.create")}
          busy={createMutation.isPending}
          disabled={isOffline || inviteeField.isAdding || name.trim() === ""}
          onPress={createGroup}
        />
        <Text variant="footnote" color="textSecondary" align="center">
          {t("contacts.newGroup.hint")}
        </Text>
      </PageContent>
      <DiscardGuard
        hasInput={
          (name !== "" || hasTypedInvitee || invitees.length > 0) &&
          (createMutation.isIdle || createMutation.isError)
        }
      />
    </Screen>
  );
}
