import type { Bridge } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentTime, useIsServerReachable } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  IconButton,
  LargeHeader,
  PageContent,
  Screen,
  ScreenStateView,
  SkeletonPulse,
  Spinner,
  Text
} from "../../components/ui";
import { formatDayLabel, formatMessageTime, isSameDay } from "../../i18n";
import type { TabScreenProps } from "../../navigation/routes";
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing
} from "../../theme";
import { BridgeGroups } from "./BridgeGroups";
import { useBridgeOverview } from "./useBridgeOverview";

const PLACEHOLDER_COUNT = 3;

export function BridgesScreen({ navigation }: TabScreenProps<"Bridges">) {
  const { t } = useTranslation();
  const styles = useStyles();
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
    if (isLoading) return <BridgesSkeleton />;
    if (isError) {
      return (
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={t("bridges.searchFailed")}
          action={retryAction}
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

function BridgesSkeleton() {
  const styles = useStyles();
  return (
    <PageContent>
      <SkeletonPulse style={styles.skeleton}>
        {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
          <View key={index} style={styles.placeholder} />
        ))}
      </SkeletonPulse>
    </PageContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margins keep the touch targets from enlarging the header.
  actions: {
    flexDirection: "row",
    marginLeft: "auto",
    marginRight: -spacing.sm,
    marginVertical: -spacing.xs
  },
  spinner: { width: MIN_TOUCH_TARGET, justifyContent: "center" },
  skeleton: { gap: spacing.sm },
  placeholder: {
    height: 64,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground
  }
}));
