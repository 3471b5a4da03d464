import type { Network } from "@sheaf/core/bridges";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../../app/hooks";
import { Icon, InlineButton, Text, useSnackbar } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing
} from "../../../theme";
import { describeSendError } from "../../composer/send-errors";

interface UndeliveredActionsProps {
  eventId: string;
  network: Network;
}

/** Says why the bridge could not deliver a message, and offers to send it again. */
export function UndeliveredActions({
  eventId,
  network
}: UndeliveredActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bridges, outbox } = useSession();
  const showSnackbar = useSnackbar();
  const { data: failure } = useQuery({
    queryKey: ["bridges", "deliveryFailure", eventId],
    queryFn: () => bridges.getDeliveryFailure(eventId)
  });
  const resendMutation = useMutation({
    mutationFn: () => outbox.resendMessage(eventId),
    onError: error =>
      showSnackbar({ message: describeSendError(error, network) })
  });
  if (!failure) return null;

  const status = t(
    failure.isCertain ? "bridges.delivery.failed" : "bridges.delivery.uncertain"
  );
  return (
    <View style={styles.card}>
      <Icon name="alert-circle" size={iconSizes.small} color="error" />
      <View accessible style={styles.text}>
        <Text variant="caption" color="error">
          {failure.isResent ? t("bridges.delivery.resent", { status }) : status}
        </Text>
        {failure.reason ? (
          <Text variant="caption" weight="400" color="error" numberOfLines={4}>
            {failure.reason}
          </Text>
        ) : null}
      </View>
      {!failure.isResent && (
        <InlineButton
          label={t("common.retry")}
          color="error"
          onPress={() => resendMutation.mutate()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: "90%",
    alignSelf: "flex-end",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.errorContainer
  },
  text: {
    flexShrink: 1,
    paddingVertical: spacing.xsPlus,
    paddingRight: spacing.xs
  }
}));
