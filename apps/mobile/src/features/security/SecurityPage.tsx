import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsServerReachable } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import {
  Banner,
  PageContent,
  Screen,
  ScreenStateView,
  SkeletonPulse,
  StackHeader
} from "../../components/ui";
import { createThemedStyles, radii, spacing } from "../../theme";

interface SecurityPageProps<Data> {
  title: string;
  errorTitle: string;
  query: UseQueryResult<Data>;
  placeholderCount: number;
  children: (data: Data) => ReactNode;
}

/** A settings page whose content comes from the homeserver, with its loading, error and offline states. */
export function SecurityPage<Data>({
  title,
  errorTitle,
  query,
  placeholderCount,
  children
}: SecurityPageProps<Data>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isReachable = useIsServerReachable();
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void query.refetch()
  };

  function renderContent() {
    if (query.data !== undefined) {
      return (
        <PageContent>
          {query.isError && isReachable && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={errorTitle}
              action={retryAction}
            />
          )}
          {children(query.data)}
        </PageContent>
      );
    }
    if (!isReachable)
      return (
        <ScreenStateView
          icon="cloud-offline-outline"
          title={errorTitle}
          description={t("security.loadsWhenOnline")}
        />
      );
    if (query.isError)
      return (
        <ScreenStateView
          tone="error"
          icon="alert-circle-outline"
          title={errorTitle}
          action={retryAction}
        />
      );
    return (
      <PageContent>
        <SkeletonPulse style={styles.skeleton}>
          {Array.from({ length: placeholderCount }, (_, index) => (
            <View key={index} style={styles.placeholder} />
          ))}
        </SkeletonPulse>
      </PageContent>
    );
  }

  return (
    <Screen>
      <StackHeader title={title} onBack={() => navigation.goBack()} />
      <ConnectionBanner />
      {renderContent()}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.mdPlus },
  placeholder: {
    height: 96,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground
  }
}));
