import type { Invite } from "@sheaf/core/invites";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsServerReachable, useSession } from "../../../app/hooks";
import {
  Avatar,
  Button,
  SettingsGroup,
  useSnackbar
} from "../../../components/ui";
import { avatarSizes, spacing } from "../../../theme";
import { DetailRow } from "../DetailRow";
import { RowActions } from "../RowActions";
import { InviteListScreen } from "./InviteListScreen";
import { useJoinAndOpen } from "./useInvites";

export function RequestsScreen() {
  return (
    <InviteListScreen
      listName="requests"
      selectItems={overview => overview.requests}
      // The key keeps a pending answer from passing to the next request of a recycled row.
      renderItem={request => <RequestCard key={request.roomId} {...request} />}
    />
  );
}

/** Shows no avatar, since a stranger chooses it, and always the inviter's ID, which cannot be forged. */
function RequestCard({
  roomId,
  roomName,
  inviterId,
  inviterName,
  isDirect
}: Invite) {
  const { t } = useTranslation();
  const { invites } = useSession();
  const isReachable = useIsServerReachable();
  const showSnackbar = useSnackbar();
  const acceptMutation = useJoinAndOpen(roomId);
  const declineMutation = useMutation({
    mutationFn: () => invites.declineInvite(roomId),
    onError: () =>
      showSnackbar({ message: t("invites.requests.declineFailed") })
  });
  const title = isDirect
    ? (inviterName ?? inviterId)
    : (roomName ?? t("invites.requests.unnamedGroup"));

  return (
    <View style={styles.card}>
      <SettingsGroup>
        <View>
          <DetailRow
            leading={
              <Avatar
                name={title}
                colorKey={roomId}
                mxcUrl={null}
                size={avatarSizes.inbox}
                isGroup={!isDirect}
              />
            }
            title={title}
            detail={t(
              isDirect
                ? "invites.requests.wantsToChat"
                : "invites.requests.invitedBy",
              { inviterId }
            )}
          />
          <RowActions>
            <Button
              label={t("invites.requests.decline")}
              variant="secondary"
              compact
              busy={declineMutation.isPending}
              disabled={!isReachable || acceptMutation.isPending}
              onPress={() => declineMutation.mutate()}
            />
            <Button
              label={t("invites.requests.accept")}
              compact
              busy={acceptMutation.isPending}
              disabled={!isReachable || declineMutation.isPending}
              onPress={() => acceptMutation.mutate()}
            />
          </RowActions>
        </View>
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xsPlus }
});
