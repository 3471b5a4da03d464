import type { Position } from "@sheaf/core/location";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform, useSession, useSingleMutation } from "../../app/hooks";
import { getNetworkName } from "../../components/network";
import { PermissionRefusedSheet } from "../../components/PermissionRefusedSheet";
import {
  Banner,
  BusyLine,
  Button,
  ModalSheet,
  Text
} from "../../components/ui";
import { spacing } from "../../theme";
import type { Destination } from "../composer/destination";
import { describeSendError } from "../composer/send-errors";
import { CARD_COLORS } from "../thread/bubble-colors";
import { LocationPanel } from "./LocationPanel";
import { LocationSummary } from "./LocationSummary";

/** A less accurate position does not lead anyone to the right street. */
const MAX_PRECISE_ACCURACY_METERS = 200;

interface ShareLocationSheetProps {
  /** Must stay as it was when the sheet opened, so that a new message cannot redirect the location. */
  destination: Destination;
  onQueued: () => void;
  onClose: () => void;
}

/** Asks for the permission when it is mounted, and presents no sheet until the answer is known. */
export function ShareLocationSheet(props: ShareLocationSheetProps) {
  const { permissions } = usePlatform();
  const { data: isGranted, isFetching } = useQuery({
    queryKey: ["locationPermission"],
    queryFn: () => permissions.requestPermission("location"),
    gcTime: 0
  });
  if (isFetching) return null;
  return isGranted ? (
    <PositionSheet {...props} />
  ) : (
    <PermissionRefusedSheet
      permission="location"
      visible
      onClose={props.onClose}
    />
  );
}

function PositionSheet({
  destination,
  onQueued,
  onClose
}: ShareLocationSheetProps) {
  const { t } = useTranslation();
  const { getCurrentPosition } = usePlatform();
  const { location } = useSession();
  // No position outlives the sheet.
  const query = useQuery({
    queryKey: ["position"],
    queryFn: () => getCurrentPosition(),
    gcTime: 0
  });
  const sendMutation = useSingleMutation({
    mutationFn: (shownPosition: Position) =>
      location.sendLocation(destination, shownPosition),
    onSuccess: () => {
      onClose();
      onQueued();
    }
  });

  const hasFailed = query.isError && !query.isFetching;
  const position = query.isError || query.isFetching ? undefined : query.data;
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void query.refetch()
  };
  return (
    <ModalSheet visible title={t("location.share.title")} onClose={onClose}>
      <View style={styles.content}>
        <LocationPanel
          bubbleColors={CARD_COLORS}
          hasPosition={position !== undefined}
        />
        {query.isFetching && <BusyLine label={t("location.share.finding")} />}
        {hasFailed && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t("location.share.failed")}
            action={retryAction}
          />
        )}
        {position && (
          <LocationSummary location={{ ...position, description: "" }} />
        )}
        {(position?.accuracyMeters ?? 0) > MAX_PRECISE_ACCURACY_METERS && (
          <Banner
            tone="warning"
            icon="warning-outline"
            message={t("location.share.approximate")}
            action={retryAction}
          />
        )}
        {sendMutation.isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={describeSendError(sendMutation.error, destination.network)}
          />
        )}
        <Button
          label={t("location.share.send")}
          disabled={!position}
          busy={sendMutation.isPending}
          onPress={() => position && sendMutation.mutate(position)}
        />
        <Text variant="footnote" color="textSecondary" align="center">
          {hasFailed
            ? t("location.share.failedHint")
            : t("location.share.hint", {
                network: getNetworkName(destination.network)
              })}
        </Text>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
