import type { Bridge } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentTime, useIsServerReachable } from "../../app/hooks";
import { CardSkeleton } from "../../components/CardSkeleton";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  IconButton,
  LargeHeader,
  LoadErrorView,
  PageContent,
  Screen,
  ScreenStateView,
  Spinner,
  Text
} from "../../components/ui";
import { formatDayLabel, formatMessageTime, isSameDay } from "../../i18n";
import type { TabScreenProps } from "../../navigation/routes";
import { MIN_TOUCH_TARGET, spacing } from "../../theme";
import { BridgeGroups } from "./BridgeGroups";
import { useBridgeOverview } from "./useBridgeOverview";

export function BridgesScreen({ navigation }: TabScreenProps<"Bridges">) {
  const { t } = useTranslation();
  const isReachable = useIsServerReachable();
  const {
    bridges,
    unconfirmedBridges,
    isLoading,
    isRefreshing,
    isError,
    refreshBridges
  } = useBridgeOverview();
  const retryAction = { label: t("common.retry"), onPress: refreshBridges };

  function renderPlaceholder() {
    if (!isReachable) {
      return (
        <ScreenStateView
          icon="cloud-offline-outline"
          title={t("bridges.offline.title")}
          description={t("bridges.offline.description")}
        />
      );
    }
    if (isLoading) return <CardSkeleton cardCount={3} cardHeight={64} />;
    if (isError) {
      return (
        <LoadErrorView
          title={t("bridges.searchFailed")}
          onRetry={refreshBridges}
        />
      );
    }
    return (
      <ScreenStateView
        icon="git-network-outline"
        title={t("bridges.empty.title")}
        description={t("bridges.empty.description")}
        action={{ label: t("bridges.empty.action"), onPress: refreshBridges }}
      />
    );
  }

  return (
    <Screen>
      <LargeHeader
        title={t("bridges.title")}
        accessory={
          <View style={styles.actions}>
            {isRefreshing ? (
              <View style={styles.spinner}>
                <Spinner />
              </View>
            ) : (
              <IconButton
                icon="refresh"
                label={t("bridges.refresh")}
                disabled={!isReachable}
                onPress={refreshBridges}
              />
            )}
            <IconButton
              icon="add"
              label={t("bridges.add.title")}
              onPress={() => navigation.navigate("AddBridge")}
            />
          </View>
        }
      />
      <ConnectionBanner />
      {bridges.length + unconfirmedBridges.length === 0 ? (
        renderPlaceholder()
      ) : (
        <PageContent>
          {isError && isReachable && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={t("bridges.searchFailed")}
              action={retryAction}
            />
          )}
          {!bridges.some(bridge => bridge.isInUse) && (
            <Text color="textSecondary">{t("bridges.firstConnection")}</Text>
          )}
          <BridgeGroups
            bridges={bridges}
            unconfirmedBridges={unconfirmedBridges}
          />
          <CheckTime bridges={bridges} />
        </PageContent>
      )}
    </Screen>
  );
}

/** The age of the oldest state that is shown. */
function CheckTime({ bridges }: { bridges: Bridge[] }) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const checkTimes = bridges
    .filter(bridge => bridge.isInUse)
    .flatMap(bridge => bridge.checkedTs ?? []);
  if (checkTimes.length === 0) return null;

  const checkedTs = Math.min(...checkTimes);
  return (
    <Text variant="caption" color="textTertiary" align="center">
      {isSameDay(checkedTs, nowTs)
        ? t("bridges.checkedAt", { time: formatMessageTime(checkedTs) })
        : t("bridges.checkedOn", { day: formatDayLabel(checkedTs, nowTs) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The margins keep the touch targets from enlarging the header.
  actions: {
    flexDirection: "row",
    marginLeft: "auto",
    marginRight: -spacing.sm,
    marginVertical: -spacing.xs
  },
  spinner: { width: MIN_TOUCH_TARGET, justifyContent: "center" }
});
